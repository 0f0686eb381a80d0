import type { Memory } from '@palace/domain';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useMediaSource } from '@/hooks/use-media-source';
import { useIsOffline } from '@/hooks/use-offline';
import { useTurnToSound } from '@/hooks/use-turn-to-sound';
import { mediaPath, playableSize } from '@/lib/api/pictures';
import { clockText } from '@/lib/memory/clock-text';
import { VideoView } from '@/platform/VideoView';

import { OfflineNote } from '../offline/OfflineNote';
import { Button } from '../ui/button';
import { Glass } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { usePalette } from '../ui/tinted';
import { Photo } from './Photo';

/** Fills its parent with the poster, until it is asked to play. */
export function VideoPlayer({ memory, label }: { memory: Memory; label: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id, pictureVersion, mediaStatus, mediaSeconds } = memory;
  const source = useMediaSource(mediaPath(id, playableSize(mediaStatus), pictureVersion));
  const isOffline = useIsOffline();
  const { hasTurn, takeTurn } = useTurnToSound();
  const [phase, setPhase] = useState<'poster' | 'playing' | 'failed'>('poster');

  function handlePlay(): void {
    takeTurn();
    setPhase('playing');
  }

  if (phase === 'playing' && source) {
    return (
      <View className="flex-1">
        <VideoView
          startsAtOnce
          source={source}
          label={label}
          maySound={hasTurn}
          onPlay={takeTurn}
          onFail={() => setPhase('failed')}
        />
      </View>
    );
  }

  function overlay(): ReactElement {
    if (isOffline) return <OfflineNote text={t('offline.video')} />;
    if (mediaStatus === 'preparing') {
      return (
        <Glass className="max-w-full flex-row items-center gap-3 px-5 py-4">
          <ActivityIndicator aria-hidden color={palette.primary} size={24} />
          <Text role="status">{t('video.preparing')}</Text>
        </Glass>
      );
    }
    if (mediaStatus === 'failed' || phase === 'failed') {
      return (
        <Glass className="max-w-full items-center gap-1 px-5 py-4">
          <Text role="alert" className="text-center">
            {t('video.cannotPlay')}
          </Text>
          {phase === 'failed' && (
            <Button kind="plain" label={t('common.retry')} onPress={handlePlay} />
          )}
        </Glass>
      );
    }
    return (
      <Pressable
        role="button"
        aria-label={t('video.play')}
        onPress={handlePlay}
        className="max-w-full rounded-float hover:opacity-90 active:opacity-70"
      >
        <Glass className="min-h-14 flex-row items-center gap-3 px-6 py-2">
          <Icon of={Play} tone="primary" size={28} />
          <Text bold size="lead">
            {t('video.play')}
          </Text>
          {!!mediaSeconds && <Text className="shrink-0">{clockText(mediaSeconds)}</Text>}
        </Glass>
      </Pressable>
    );
  }

  return (
    <View className="flex-1 items-center justify-end p-4">
      {/* A poster that could not be had while the video was being prepared is asked for again. */}
      <Photo
        key={mediaStatus}
        whole
        memoryId={id}
        version={pictureVersion}
        size="near"
        label={label}
        className="absolute inset-0"
      />
      {overlay()}
    </View>
  );
}
