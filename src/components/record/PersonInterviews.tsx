import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreshQuery } from '@/hooks/use-people';
import { interviewListQuery } from '@/lib/record/queries';

import { ProblemNotice } from '../ui/notice';
import { Heading, Text } from '../ui/text';

import { InterviewRows } from './InterviewRows';

export function PersonInterviews({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useFreshQuery(interviewListQuery);
  const interviews = data?.filter(each => each.personId === personId);
  return (
    <View className="gap-2">
      <Heading level={2}>{t('person.interviews')}</Heading>
      {interviews ? <InterviewRows interviews={interviews} /> : <ProblemNotice error={error} />}
      {interviews?.length === 0 && <Text tone="subtle">{t('person.noInterviews')}</Text>}
    </View>
  );
}
