import { type Memory, VOICE_MAX_SECONDS } from '@palace/domain';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recorder } from '@/hooks/use-recorder';
import type { PickedFile } from '@/platform/files';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { MicrophoneDenied } from './MicrophoneDenied';
import { RecordingDialog } from './RecordingDialog';
import { SavedVoice } from './SavedVoice';
import { VoicePlayer } from './VoicePlayer';

interface Props {
  recorder: Recorder;
  /** Null once the voice note has been removed. */
  take?: PickedFile | null;
  /** The memory that is being edited, which may have one already. */
  memory?: Memory;
  onRemove: () => void;
}

export function VoiceField({ recorder, take, memory, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const source = useMemo(() => take && { uri: take.uri }, [take]);
  const { note, phase } = recorder;
  const minutes = VOICE_MAX_SECONDS / 60;
  const player = source ? (
    <VoicePlayer key={source.uri} source={source} seconds={take?.seconds ?? 0} />
  ) : (
    take === undefined && memory?.voiceStatus && <SavedVoice memory={memory} />
  );

  function handleRemove(): void {
    setIsConfirming(false);
    onRemove();
  }

  function withoutVoice(): ReactElement {
    if (note === 'denied') return <MicrophoneDenied />;
    return (
      <>
        {(note === 'unavailable' || note === 'tooShort') && (
          <Notice alarming text={t(`voice.${note}`)} />
        )}
        <Button
          kind="soft"
          icon={Mic}
          label={t('voice.record')}
          busy={phase !== 'idle'}
          onPress={recorder.start}
        />
        <Text tone="subtle">{t('voice.hint', { minutes })}</Text>
      </>
    );
  }

  return (
    <View className="gap-2">
      <Text bold>{t('voice.title')}</Text>
      {player ? (
        <>
          {(note === 'atLimit' || note === 'interrupted') && (
            <Notice text={t(`voice.${note}`, { minutes })} />
          )}
          {player}
          <Button
            kind="plain"
            icon={Trash}
            label={t('voice.remove')}
            onPress={() => setIsConfirming(true)}
            className="self-start"
          />
        </>
      ) : (
        withoutVoice()
      )}
      {phase === 'recording' && <RecordingDialog recorder={recorder} />}
      {isConfirming && (
        <Confirm
          question={t('voice.removeQuestion')}
          consequence={t('voice.removeConsequence')}
          confirmLabel={t('voice.removeConfirm')}
          keepLabel={t('common.keep')}
          onConfirm={handleRemove}
          onKeep={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
