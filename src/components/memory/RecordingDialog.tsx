import { VOICE_MAX_SECONDS } from '@palace/domain';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Recorder } from '@/hooks/use-recorder';
import { clockText } from '@/lib/memory/clock-text';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

const SILENT_BAR_PERCENT = 8;

function LevelMeter({ meter }: Pick<Recorder, 'meter'>): ReactElement {
  const { t } = useTranslation();
  const { seconds, levels } = useStore(meter);
  return (
    <View className="items-center gap-4 py-2">
      <View className="flex-row items-center gap-3">
        <View className="h-4 w-4 rounded-full bg-danger" />
        <Text bold role="timer" size="display">
          {clockText(Math.floor(seconds))}
        </Text>
      </View>
      <View
        accessible
        role="meter"
        aria-label={t('voice.level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(Math.max(...levels) * 100)}
        className="h-20 flex-row items-center gap-1.5"
      >
        {levels.map((level, index) => (
          <View
            key={index}
            className="w-1.5 rounded-full bg-primary"
            style={{ height: `${Math.max(SILENT_BAR_PERCENT, level * 100)}%` }}
          />
        ))}
      </View>
    </View>
  );
}

interface Props {
  recorder: Recorder;
  /** What is being answered. */
  question?: string;
}

/** Every way out of it keeps what was said. */
export function RecordingDialog({ recorder, question }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('voice.recording')}
      onClose={recorder.stop}
      footer={<Button icon={Square} label={t('voice.stop')} onPress={recorder.stop} />}
    >
      {!!question && (
        <Text bold size="heading" className="text-center">
          {question}
        </Text>
      )}
      <LevelMeter meter={recorder.meter} />
      <Text tone="subtle" className="text-center">
        {t('voice.takeYourTime', { minutes: VOICE_MAX_SECONDS / 60 })}
      </Text>
    </Dialog>
  );
}
