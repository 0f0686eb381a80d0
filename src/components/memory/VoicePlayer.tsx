import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTurnToSound } from '@/hooks/use-turn-to-sound';
import { clockText } from '@/lib/memory/clock-text';
import { SeekBar } from '@/platform/SeekBar';
import { Sound } from '@/platform/Sound';
import type { MediaSource, SoundHandle } from '@/platform/sound-types';

import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { usePalette } from '../ui/tinted';

/** `seconds` is given, because a browser's recording does not state its length. */
export function VoicePlayer({
  source,
  seconds,
}: {
  source: MediaSource;
  seconds: number;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const sound = useRef<SoundHandle>(null);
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

  if (hasFailed) {
    return (
      <Notice alarming text={t('voice.cannotPlay')}>
        <Button kind="soft" label={t('common.retry')} onPress={handleRetry} />
      </Notice>
    );
  }
  const times = { position: clockText(position), length: clockText(Math.max(seconds, position)) };
  return (
    <View className="flex-row items-center gap-4 rounded-card border border-border bg-card px-4 pb-3 pt-1">
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        onPress={handleToggle}
        className="mt-2 h-14 w-14 items-center justify-center rounded-full bg-primary hover:opacity-90 active:opacity-70"
      >
        <Icon of={isPlaying ? Pause : Play} tone="inverse" size={28} />
      </Pressable>
      <View className="flex-1">
        <SeekBar
          label={t('voice.seek')}
          valueText={t('voice.time', times)}
          position={position}
          seconds={Math.max(seconds, position)}
          colour={palette.primary}
          onSeek={handleSeek}
        />
        <View pointerEvents="none" className="-mt-2 flex-row flex-wrap justify-between gap-x-3">
          <Text bold>{t(isPlaying ? 'voice.pauseShort' : 'voice.listen')}</Text>
          <Text tone="subtle">{t('voice.time', times)}</Text>
        </View>
        <Sound
          ref={sound}
          source={source}
          isPlaying={isPlaying}
          onProgress={setPosition}
          onInterrupted={() => setIsPlaying(false)}
          onEnd={handleEnd}
          onFail={() => setHasFailed(true)}
        />
      </View>
    </View>
  );
}
