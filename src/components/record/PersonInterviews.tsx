import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshQuery } from '@/hooks/use-people';
import { interviewListQuery } from '@/lib/record/queries';

import { ProblemNotice } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

import { InterviewRows } from './InterviewRows';

export function PersonInterviews({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useFreshQuery(interviewListQuery);
  const interviews = data?.filter(each => each.personId === personId);
  return (
    <Section title={t('person.interviews')}>
      {interviews ? <InterviewRows interviews={interviews} /> : <ProblemNotice error={error} />}
      {interviews?.length === 0 && <Text tone="subtle">{t('person.noInterviews')}</Text>}
    </Section>
  );
}
