import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListPage } from '@/components/ui/list-page';
import { JobCard } from '@/components/queue/JobCard';
import { ShoeboxRows } from '@/components/shoebox/ShoeboxRows';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { MessagePage, Waiting } from '@/components/ui/states';
import { useJobs, useQueue } from '@/hooks/use-queue';
import { retryHeld, sendNow } from '@/lib/queue/actions';
import type { ScreenProps } from '@/navigation/routes';

export function WaitingScreen({ navigation }: ScreenProps<'Waiting'>): ReactElement {
  const { t } = useTranslation();
  const jobs = useJobs();
  const isLoaded = useQueue(queue => queue.isLoaded);
  const isStalled = useQueue(queue => queue.isStalled);
  const held = jobs.filter(job => job.problem);
  const going = jobs.filter(job => !job.problem);

  if (!isLoaded) return <Waiting />;
  if (jobs.length === 0) {
    return (
      <MessagePage icon={CloudCheck} title={t('queue.emptyTitle')} text={t('queue.emptyText')}>
        <Button label={t('common.back')} onPress={navigation.goBack} />
      </MessagePage>
    );
  }
  return (
    <ListPage
      title={t('queue.title')}
      intro={going.length > 0 ? t('queue.safe') : undefined}
      onBack={navigation.goBack}
      items={[...held, ...going]}
      renderItem={job => <JobCard job={job} />}
    >
      <ShoeboxRows />
      {going.length > 0 && isStalled && (
        <Notice text={t('queue.stalled')}>
          <Button label={t('queue.tryNow')} onPress={sendNow} />
        </Notice>
      )}
      {held.filter(job => !job.theirs).length > 1 && (
        <Button
          kind="soft"
          icon={RotateCw}
          label={t('queue.retryAll')}
          onPress={() => retryHeld()}
        />
      )}
    </ListPage>
  );
}
