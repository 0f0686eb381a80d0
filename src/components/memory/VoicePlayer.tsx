import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '@/hooks/use-offline';
import { useTurnToSound } from '@/hooks/use-turn-to-sound';
import { clockText } from '@/lib/memory/clock-text';
import { SeekBar } from '@/platform/SeekBar';
import { Sound } from '@/platform/Sound';
import type { MediaSource, SoundHandle } from '@/platform/sound-types';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { usePalette } from '../ui/tinted';

export interface PlayerHandle {
  playFromStart: () => void;
}

interface Props {
  ref?: Ref<PlayerHandle>;
  source: MediaSource;
  /** Given, because a browser's recording does not state its length. */
  seconds: number;
  /** Of an interview, so that it is not called a voice note. */
  isAnswer?: boolean;
  onEnd?: () => void;
}

export function VoicePlayer({ ref, source, seconds, isAnswer, onEnd }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const sound = useRef<SoundHandle>(null);
  const isOffline = useIsOffline();
  const { hasTurn, takeTurn } = useTurnToSound();
  const [isPlaying, setIsPlaying] = useState(false);
  const [position, setPosition] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  if (isPlaying && !hasTurn) setIsPlaying(false);

  function handleSeek(to: number): void {
    sound.current?.seek(to);
    setPosition(to);
  }

  function handleToggle(): void {
    takeTurn();
    setIsPlaying(!isPlaying);
  }

  function handleEnd(): void {
    setIsPlaying(false);
    handleSeek(0);
  }

  function handleRetry(): void {
    setHasFailed(false);
    handleEnd();
  }

  useImperativeHandle(ref, () => ({
    playFromStart() {
      handleRetry();
      takeTurn();
      setIsPlaying(true);
    },
  }));

  const words = isAnswer ? 'answer' : 'voice';
  if (hasFailed) {
    return (
      <Notice alarming={!isOffline} text={t(isOffline ? 'offline.voice' : `${words}.cannotPlay`)}>
        <Button kind="soft" label={t('common.retry')} onPress={handleRetry} />
      </Notice>
    );
  }
  const length = Math.max(seconds, position);
  const time = t('voice.time', { position: clockText(position), length: clockText(length) });
  return (
    <View className="rounded-card border border-border bg-card px-4 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Button
          kind="soft"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'voice.pauseShort' : 'voice.listen')}
          name={t(isPlaying ? `${words}.pause` : `${words}.play`)}
          onPress={handleToggle}
          className="min-w-36"
        />
        <Text tone="subtle">{time}</Text>
      </View>
      <SeekBar
        label={t(`${words}.seek`)}
        valueText={time}
        position={position}
        seconds={length}
        colour={palette.primary}
        onSeek={handleSeek}
      />
      <Sound
        ref={sound}
        source={source}
        isPlaying={isPlaying}
        onProgress={setPosition}
        onInterrupted={() => setIsPlaying(false)}
        onEnd={() => {
          handleEnd();
          onEnd?.();
        }}
        onFail={() => setHasFailed(true)}
      />
    </View>
  );
}
