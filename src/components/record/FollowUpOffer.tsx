import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { followUpQuery } from '@/lib/record/actions';
import type { Step } from '@/lib/record/steps';

import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface Props {
  interviewId: string;
  step: Step;
  onTakeUp: (question: string) => void;
}

/** It comes when it comes, and may be ignored. If it can't be had, the interview does without. */
export function FollowUpOffer({ interviewId, step, onTakeUp }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data, isFetching, refetch } = useQuery({
    ...followUpQuery(interviewId, step.position, useLocale()),
    // The server goes by the answer that it has.
    enabled: !step.unsent,
    staleTime: Infinity,
    retry: false,
  });
  const question = data?.question;

  if (!question) return isFetching ? <Text tone="subtle">{t('followUp.waiting')}</Text> : null;
  return (
    <View className="gap-3 rounded-card bg-accent p-4">
      <View accessible role="status" className="gap-1">
        <Text tone="subtle">{t(`followUp.${data.source}`)}</Text>
        <Text bold size="heading">
          {question}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Button label={t('followUp.takeUp')} onPress={() => onTakeUp(question)} />
        {data.source === 'model' && (
          <Button kind="plain" label={t('followUp.another')} busy={isFetching} onPress={refetch} />
        )}
      </View>
    </View>
  );
}
