import type { InterviewSummary } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreshQuery } from '@/hooks/use-people';
import { eraseInterview, restoreInterview } from '@/lib/record/actions';
import { deletedInterviewsQuery } from '@/lib/record/queries';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { ProblemNotice } from '../ui/notice';
import { InfoRow, RowGroup } from '../ui/rows';
import { Section } from '../ui/section';

import { useInterviewTitle } from './InterviewRows';

function DeletedInterview({ interview }: { interview: InterviewSummary }): ReactElement {
  const { t } = useTranslation();
  const title = useInterviewTitle()(interview);
  const [isAsking, setIsAsking] = useState(false);
  const restoring = useMutation({ mutationFn: () => restoreInterview(interview.id) });
  const erasing = useMutation({ mutationFn: () => eraseInterview(interview.id) });
  const detail = [
    t('record.answers', { count: interview.answeredCount }),
    t('bin.daysLeft', { count: interview.daysLeft ?? 0 }),
  ].join(' · ');
  return (
    <InfoRow label={title} detail={detail}>
      <View className="gap-3">
        <ProblemNotice error={restoring.error} />
        <View className="flex-row flex-wrap gap-3">
          <Button
            kind="soft"
            label={t('bin.restore')}
            name={t('bin.restoreNamed', { title })}
            busy={restoring.isPending}
            onPress={restoring.mutate}
          />
          <Button
            kind="caution"
            label={t('bin.erase')}
            name={t('bin.eraseNamed', { title })}
            onPress={() => setIsAsking(true)}
          />
        </View>
      </View>
      {isAsking && (
        <Confirm
          question={t('bin.eraseQuestion', { title })}
          consequence={t('interview.eraseConsequence')}
          confirmLabel={t('bin.eraseConfirm')}
          keepLabel={t('common.keep')}
          busy={erasing.isPending}
          error={erasing.error}
          onConfirm={erasing.mutate}
          onKeep={() => setIsAsking(false)}
        />
      )}
    </InfoRow>
  );
}

export function DeletedInterviews({ palaceId }: { palaceId: string }): ReactElement | null {
  const { t } = useTranslation();
  const deleted = useFreshQuery(deletedInterviewsQuery).data?.filter(
    each => each.palaceId === palaceId,
  );
  if (!deleted?.length) return null;
  return (
    <Section title={t('bin.title')}>
      <RowGroup>
        {deleted.map(each => (
          <DeletedInterview key={each.id} interview={each} />
        ))}
      </RowGroup>
    </Section>
  );
}
