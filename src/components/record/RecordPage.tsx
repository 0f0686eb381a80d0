import type { Palace } from '@palace/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshQuery } from '@/hooks/use-people';
import { interviewListQuery } from '@/lib/record/queries';

import { PalaceChoice } from '../people/PeopleHeader';
import { Page } from '../ui/page';
import { Unloaded } from '../ui/states';

import { DeletedInterviews } from './DeletedInterviews';
import { InterviewRows } from './InterviewRows';
import { NewInterview } from './NewInterview';
import { UnsentAnswers } from './UnsentAnswers';

/** `palaces` are the user's own, and at least one. */
export function RecordPage({ palaces }: { palaces: Palace[] }): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useFreshQuery(interviewListQuery);
  const [palaceId, setPalaceId] = useState<string>();
  if (!data) return <Unloaded error={error} onRetry={refetch} />;

  const palace = palaces.find(({ id }) => id === palaceId) ?? palaces[0];
  const interviews = data.filter(each => each.palaceId === palace.id);
  const unfinished = interviews.filter(({ status }) => status !== 'done');
  return (
    <Page title={t('tabs.Record')} intro={t('record.intro')}>
      <PalaceChoice palaces={palaces} palace={palace} onPalace={setPalaceId} />
      <UnsentAnswers />
      <InterviewRows title={t('record.unfinished')} interviews={unfinished} />
      <NewInterview key={palace.id} palaceId={palace.id} unfinished={unfinished} />
      <InterviewRows
        title={t('record.finished')}
        interviews={interviews.filter(({ status }) => status === 'done')}
      />
      <DeletedInterviews palaceId={palace.id} />
    </Page>
  );
}
