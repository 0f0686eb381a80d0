import { KEEP_DELETED_DAYS, VOICE_MAX_SECONDS } from '@palace/domain';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecorder } from '@/hooks/use-recorder';
import { clockText } from '@/lib/memory/clock-text';
import { chooseRecording, keepSoFar, keepTake } from '@/lib/record/answering';
import type { Step } from '@/lib/record/steps';
import type { Asked } from '@/lib/record/unsent';
import type { PickedFile } from '@/platform/files';
import { askBeforeUnload } from '@/platform/page';

import { MicrophoneDenied } from '../memory/MicrophoneDenied';
import { RecordingDialog } from '../memory/RecordingDialog';
import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Notice } from '../ui/notice';

import { AnswerPlayer } from './AnswerPlayer';

export function AnswerVoice({ asked, step }: { asked: Asked; step: Step }): ReactElement {
  const { t } = useTranslation();
  const [fresh, setFresh] = useState<PickedFile>();
  const [confirming, setConfirming] = useState<'again' | 'remove'>();
  const recorder = useRecorder(
    take => {
      setFresh(take);
      void keepTake(asked, take);
    },
    soFar => keepSoFar(asked, soFar),
  );
  const { note, phase } = recorder;
  useEffect(() => (phase === 'recording' ? askBeforeUnload() : undefined), [phase]);
  const hasVoice = !!(fresh ?? step.take ?? step.recording);

  function handleChoose(recordingId: string | null): void {
    setFresh(undefined);
    void chooseRecording(asked, recordingId);
  }

  function handleConfirm(): void {
    setConfirming(undefined);
    if (confirming === 'again') recorder.start();
    else handleChoose(null);
  }

  return (
    <View className="gap-3">
      {note === 'denied' ? (
        <MicrophoneDenied />
      ) : (
        note && (
          <Notice
            alarming={note === 'unavailable' || note === 'tooShort'}
            text={t(`voice.${note}`, { minutes: VOICE_MAX_SECONDS / 60 })}
          />
        )
      )}
      {hasVoice && <AnswerPlayer interviewId={asked.interviewId} step={step} fresh={fresh} />}
      {!hasVoice && note !== 'denied' && (
        <Button
          icon={Mic}
          label={t('answer.record')}
          busy={phase !== 'idle'}
          onPress={recorder.start}
          className="min-h-20"
        />
      )}
      {(hasVoice || step.earlier.length > 0) && (
        <View className="flex-row flex-wrap gap-x-2">
          {hasVoice && note !== 'denied' && (
            <Button
              kind="plain"
              icon={Mic}
              label={t('answer.again')}
              busy={phase !== 'idle'}
              onPress={() => setConfirming('again')}
            />
          )}
          {hasVoice && (
            <Button
              kind="plain"
              icon={Trash}
              label={t('common.remove')}
              onPress={() => setConfirming('remove')}
            />
          )}
          {step.earlier.map(({ id, seconds }) => (
            <Button
              key={id}
              kind="plain"
              icon={Undo}
              label={t('answer.putBack', { length: clockText(seconds) })}
              onPress={() => handleChoose(id)}
            />
          ))}
        </View>
      )}
      {phase === 'recording' && <RecordingDialog recorder={recorder} question={step.question} />}
      {confirming && (
        <Confirm
          question={t(`answer.${confirming}Question`)}
          consequence={t('answer.earlierStays', { days: KEEP_DELETED_DAYS })}
          confirmLabel={t(`answer.${confirming}Confirm`)}
          keepLabel={t('common.keep')}
          onConfirm={handleConfirm}
          onKeep={() => setConfirming(undefined)}
        />
      )}
    </View>
  );
}
