import type { Interview } from '@palace/domain';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { useIsCramped } from '@/hooks/use-layout';
import { useUser } from '@/hooks/use-user';
import { queryClient } from '@/lib/api/query-client';
import { followUpQuery } from '@/lib/record/actions';
import { markAsked } from '@/lib/record/answering';
import { isAnswered, isFollowUp, type Step } from '@/lib/record/steps';
import { type Asked, holdsAnswer } from '@/lib/record/unsent';

import { Button } from '../ui/button';
import { ReadFirst } from '../ui/focus';
import { Meter } from '../ui/meter';
import { Page } from '../ui/page';
import { Heading, Text } from '../ui/text';

import { AnswerNote } from './AnswerNote';
import { AnswerVoice } from './AnswerVoice';
import { DeleteInterview } from './DeleteInterview';
import { FollowUpOffer } from './FollowUpOffer';
import { useInterviewTitle } from './InterviewRows';
import { UnsentAnswers } from './UnsentAnswers';

interface Props {
  interview: Interview;
  steps: Step[];
  step: Step;
  onMove: (position: number) => void;
  onFinish: () => void;
  onLeave: () => void;
}

export function QuestionPage({
  interview,
  steps,
  step,
  onMove,
  onFinish,
  onLeave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isCramped = useIsCramped();
  const locale = useLocale();
  const [staysAbove, setStaysAbove] = useState<boolean>();
  const title = useInterviewTitle()(interview);
  const askedOf = ({
    position,
    questionId,
    question,
  }: Pick<Step, 'position' | 'questionId' | 'question'>): Asked => ({
    userId: user.id,
    palaceId: interview.palaceId,
    interviewId: interview.id,
    position,
    questionId,
    question,
  });

  const path = steps.filter(each => !isFollowUp(each) || isAnswered(each) || each === step);
  const [previous, next] = [-1, 1].map((by): Step | undefined => path[path.indexOf(step) + by]);
  const total = steps.filter(each => !isFollowUp(each)).length;
  const place = Math.floor(step.position / 2) + 1;
  const progress = t(isFollowUp(step) ? 'interview.followUpPlace' : 'interview.place', {
    place,
    total,
  });
  const isWaiting = !!step.unsent && holdsAnswer(step.unsent);
  const offersFollowUp =
    user.plan === 'keeper' && isAnswered(step) && !isFollowUp(step) && !(next && isFollowUp(next));

  function handleNext(): void {
    if (!next) return onFinish();
    if (!next.wasAsked) void markAsked(askedOf(next));
    onMove(next.position);
  }

  async function handleTakeUp(question: string): Promise<void> {
    const position = step.position + 1;
    await markAsked(askedOf({ position, questionId: null, question }));
    onMove(position);
  }

  // What matters after a recording goes above the note, where a phone shows it without scrolling.
  const hasVoice = !!(step.take ?? step.recording);
  const isAbove = staysAbove ?? hasVoice;
  const isAtRisk = steps.some(each => each.unsent?.isUnkept && holdsAnswer(each.unsent));
  const followUp = offersFollowUp && (
    <FollowUpOffer interviewId={interview.id} step={step} onTakeUp={handleTakeUp} />
  );
  const unsent = <UnsentAnswers interviewId={interview.id} />;

  /** A follow-up that is yet to come must not push the note away from under the fingers. */
  function handleNoteFocus(): void {
    const { queryKey } = followUpQuery(interview.id, step.position, locale);
    setStaysAbove(isAbove && !!queryClient.getQueryData(queryKey));
  }

  const onward = isAnswered(step) ? 'interview.next' : 'common.skip';
  const footer = (
    <View className="flex-row flex-wrap gap-3">
      {previous && (
        <Button
          kind="soft"
          label={t('interview.previous')}
          onPress={() => onMove(previous.position)}
          className="grow"
        />
      )}
      <Button
        kind={isAnswered(step) || !next ? 'main' : 'soft'}
        label={t(next ? onward : 'common.finish')}
        onPress={handleNext}
        className="grow"
      />
    </View>
  );

  return (
    <Page footer={footer}>
      <View className="-mx-3 -mb-3 -mt-6 flex-row flex-wrap justify-between">
        <Button kind="plain" icon={Pause} label={t('interview.stop')} onPress={onLeave} />
        {next && steps.some(isAnswered) && (
          <Button kind="plain" icon={Check} label={t('common.finish')} onPress={onFinish} />
        )}
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text bold tone="primary">
            {title}
          </Text>
          <Text tone="subtle">{progress}</Text>
        </View>
        <Meter label={progress} share={place / total} />
      </View>
      <ReadFirst accessible>
        <Heading level={1} size={isCramped ? 'lead' : undefined}>
          {step.question}
        </Heading>
      </ReadFirst>
      <AnswerVoice asked={askedOf(step)} step={step} />
      {isAtRisk && unsent}
      {isAbove && followUp}
      <View className="gap-2">
        <AnswerNote asked={askedOf(step)} note={step.note} onFocus={handleNoteFocus} />
        <Text tone="subtle">
          {isAnswered(step) && !step.unsent?.isUnkept
            ? t(isWaiting ? 'answer.onDevice' : 'answer.saved')
            : t('answer.noHurry')}
        </Text>
      </View>
      {!isAbove && followUp}
      {!isAtRisk && unsent}
      <DeleteInterview interviewId={interview.id} onDeleted={onLeave} />
    </Page>
  );
}
