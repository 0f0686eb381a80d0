import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useUnsent } from '@/hooks/use-unsent';
import { ApiProblem, isForNow, type ProblemCode } from '@/lib/api/problem';
import { discardUnsent } from '@/lib/record/answering';
import { needsUser, sendUnsent, withFileOf } from '@/lib/record/sending';
import { holdsAnswer, keyOfAnswer, type Unsent, unsentStore } from '@/lib/record/unsent';
import { saveToDevice } from '@/platform/locker';
import { askBeforeUnload } from '@/platform/page';

import { SaveProblem } from '../memory/SaveProblem';
import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Dialog } from '../ui/dialog';
import { Notice, ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';

const sendAll = (): Promise<void> => sendUnsent(() => true);

async function saveTakes({ voices }: Unsent): Promise<void> {
  for (const { take } of voices) if (take) await withFileOf(take, saveToDevice);
}

/** What was said stays in reach, whatever has become of its interview. */
function StuckAnswer({ answer, problem }: { answer: Unsent; problem?: ProblemCode }): ReactElement {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const saving = useMutation({ mutationFn: () => saveTakes(answer) });
  const error = problem && new ApiProblem(problem);
  return (
    <View className="gap-3 rounded-card border border-border bg-card p-4">
      <Text bold>{answer.question}</Text>
      {!!answer.note && <Text selectable>{answer.note}</Text>}
      {problem !== 'quota_exceeded' && <ProblemNotice error={error} />}
      {answer.voices.some(({ take }) => take) && (
        <Button
          kind="soft"
          label={t('unsent.saveCopy')}
          busy={saving.isPending}
          onPress={saving.mutate}
        />
      )}
      <ProblemNotice error={saving.error} />
      {error && !isForNow(error) && (
        <Button kind="caution" label={t('queue.discard')} onPress={() => setIsDiscarding(true)} />
      )}
      {isDiscarding && (
        <Confirm
          question={t('unsent.discardQuestion')}
          consequence={t('unsent.discardConsequence')}
          confirmLabel={t('queue.discardConfirm')}
          keepLabel={t('common.keep')}
          onConfirm={() => discardUnsent(answer)}
          onKeep={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

/** Says why answers are still on this device. While sending goes well, it says nothing. */
export function UnsentAnswers({ interviewId }: { interviewId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const problems = useStore(unsentStore, state => state.problems);
  const problemOf = (answer: Unsent): ProblemCode | undefined => problems[keyOfAnswer(answer)];
  const waiting = useUnsent(interviewId)?.filter(holdsAnswer) ?? [];
  const stuck = waiting.filter(answer => problemOf(answer) ?? answer.isUnkept);
  const isAtRisk = stuck.some(answer => answer.isUnkept);
  const [isOpen, setIsOpen] = useState(false);
  const sending = useMutation({ mutationFn: sendAll });
  useEffect(() => (isAtRisk ? askBeforeUnload() : undefined), [isAtRisk]);

  if (stuck.length === 0) {
    if (isOpen) setIsOpen(false);
    return null;
  }
  const overQuota = stuck.find(answer => problemOf(answer) === 'quota_exceeded');
  const isRefused = stuck.some(answer => needsUser(problemOf(answer)));
  const count = stuck.length;
  const retry = (
    <Button
      kind="soft"
      label={t('queue.tryNow')}
      busy={sending.isPending}
      onPress={sending.mutate}
    />
  );
  return (
    <View className="gap-3">
      <Notice
        alarming={isAtRisk || isRefused}
        text={
          isAtRisk || isRefused
            ? t(isAtRisk ? 'unsent.atRisk' : 'unsent.refused')
            : t('unsent.kept', { count })
        }
      >
        <Button
          kind="plain"
          label={t('unsent.show')}
          onPress={() => setIsOpen(true)}
          className="self-start"
        />
      </Notice>
      {overQuota && (
        <SaveProblem
          error={new ApiProblem('quota_exceeded')}
          palaceId={overQuota.palaceId}
          onRetry={sending.mutate}
        />
      )}
      {isOpen && (
        <Dialog title={t('queue.title')} onClose={() => setIsOpen(false)} footer={retry}>
          {stuck.map(answer => (
            <StuckAnswer key={keyOfAnswer(answer)} answer={answer} problem={problemOf(answer)} />
          ))}
        </Dialog>
      )}
    </View>
  );
}
