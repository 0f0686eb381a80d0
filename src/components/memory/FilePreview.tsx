import { VIDEO_MAX_SECONDS } from '@palace/domain';
import FileImage from 'lucide-react-native/icons/file-image';
import Film from 'lucide-react-native/icons/film';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';
import { useTurnToSound } from '@/hooks/use-turn-to-sound';
import type { PickedFile } from '@/platform/files';
import { VideoView } from '@/platform/VideoView';

import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/** The dark ground of a draft's picture. It is square while the picture lies on its side, so that it fits. */
export function PreviewStage({
  degrees = 0,
  children,
}: {
  degrees?: number;
  children: ReactNode;
}): ReactElement {
  const isSquare = useIsWide() || degrees % 180 !== 0;
  return (
    <View
      className={`overflow-hidden rounded-card bg-stage ${
        isSquare ? 'aspect-square' : 'aspect-[4/3]'
      }`}
    >
      <View className="absolute h-full w-full" style={{ transform: [{ rotate: `${degrees}deg` }] }}>
        {children}
      </View>
    </View>
  );
}

/** Lies over whatever stands in for it, which shows if the file can't be drawn. */
export function FileThumbnail({ file }: { file?: PickedFile }): ReactElement | null {
  return file?.kind === 'photo' ? (
    <Image source={{ uri: file.uri }} className="absolute h-full w-full" />
  ) : null;
}

export function FilePreview({
  file,
  degrees,
}: {
  file: PickedFile;
  degrees?: number;
}): ReactElement {
  const { t } = useTranslation();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [seconds, setSeconds] = useState(file.seconds ?? 0);
  const { hasTurn, takeTurn } = useTurnToSound();
  const source = useMemo(() => ({ uri: file.uri }), [file]);
  const isVideo = file.kind === 'video';
  const handleFail = (): void => setIsUnreadable(true);

  // The server reads kinds that this device does not, so that is no reason to refuse the file.
  const card = (
    <View className="items-center gap-2 rounded-card bg-accent px-5 py-10">
      <Icon of={isVideo ? Film : FileImage} tone="primary" size={44} />
      <Text bold className="max-w-full text-center">
        {file.name}
      </Text>
      <Text tone="subtle" className="text-center">
        {t('form.noPreview')}
      </Text>
    </View>
  );
  const picture = isVideo ? (
    <VideoView
      source={source}
      label={t('video.preview')}
      maySound={hasTurn}
      onPlay={takeTurn}
      onLength={setSeconds}
      onFail={handleFail}
    />
  ) : (
    <View accessible role="img" aria-label={t('form.preview')} className="flex-1">
      <Image source={source} resizeMode="contain" onError={handleFail} className="h-full w-full" />
    </View>
  );
  return (
    <>
      {isUnreadable ? card : <PreviewStage degrees={degrees}>{picture}</PreviewStage>}
      {Math.floor(seconds) > VIDEO_MAX_SECONDS && (
        <Notice alarming text={t('video.tooLong', { minutes: VIDEO_MAX_SECONDS / 60 })} />
      )}
    </>
  );
}
