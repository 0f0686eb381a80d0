import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadyExport } from '@/components/export/ReadyExport';
import { Button } from '@/components/ui/button';
import { Notice, ProblemNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Unloaded } from '@/components/ui/states';
import { useUser } from '@/hooks/use-user';
import { askForExport, exportQuery } from '@/lib/api/exporting';
import type { ScreenProps } from '@/navigation/routes';

const ASK_AGAIN_MS = 2000;

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const {
    data: job,
    error,
    refetch,
  } = useQuery({
    ...exportQuery,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => state.data?.status === 'queued' && ASK_AGAIN_MS,
  });
  const asking = useMutation({
    mutationFn: askForExport,
    onSuccess: () => navigation.setParams({ job: undefined }),
  });

  if (job === undefined)
    return <Unloaded error={error} onRetry={refetch} onLeave={navigation.goBack} />;
  const isQueued = job?.status === 'queued';
  const linkedId = route.params?.job;
  return (
    <Page title={t('export.title')} intro={t('export.intro')} onBack={navigation.goBack}>
      {!!linkedId && linkedId !== job?.id && <Notice text={t('export.gone', { email })} />}
      {isQueued && <Notice text={t('export.queued')} />}
      {job?.status === 'failed' && <Notice alarming text={t('export.failed')} />}
      {job?.status === 'ready' && <ReadyExport job={job} email={email} />}
      <ProblemNotice error={isQueued ? error : asking.error} />
      <Button
        kind={job?.status === 'ready' ? 'plain' : 'main'}
        label={t(job && !isQueued ? 'export.askAgain' : 'export.ask')}
        busy={isQueued || asking.isPending}
        onPress={asking.mutate}
      />
    </Page>
  );
}
