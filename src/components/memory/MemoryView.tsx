import { type Memory, PICTURE_SIDE_PX } from '@palace/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { lazy, type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsCramped, useIsWide } from '@/hooks/use-layout';
import { useMemoryText } from '@/hooks/use-memory-text';
import { textScale } from '@/platform/device';

import { MemoryPeople } from '../people/MemoryPeople';
import { Button } from '../ui/button';
import { Heading, Text } from '../ui/text';
import { MemoryPhoto } from './MemoryPhoto';

const VideoPlayer = lazy(async () => ({ default: (await import('./VideoPlayer')).VideoPlayer }));
const ZoomView = lazy(async () => ({ default: (await import('./ZoomView')).ZoomView }));
const SavedVoice = lazy(async () => ({ default: (await import('./SavedVoice')).SavedVoice }));
const MemoryAnswers = lazy(async () => ({
  default: (await import('../record/MemoryAnswers')).MemoryAnswers,
}));
const MemoryNotes = lazy(async () => ({
  default: (await import('../record/MemoryAnswers')).MemoryNotes,
}));

const STORY_COLUMN_PX = 440;
/** Even a panorama leaves room for the controls that lie over it. */
const LEAST_STAGE_PX = 200;
/** A copy that is enlarged by less than this still looks sharp. */
const SHARP_ENOUGH = 1.25;

interface Props {
  memory: Memory;
  /** The wing and the room. */
  place?: string;
  actions: ReactNode;
  /** Stays in view under the story. */
  footer: ReactNode;
  onBack: () => void;
}

/** The picture whole on a dark ground, with its story beside or below it. */
export function MemoryView({ memory, place, actions, footer, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, date } = useMemoryText()(memory);
  const [isZooming, setIsZooming] = useState(false);
  const handleZoom = (): void => setIsZooming(true);
  const isCramped = useIsCramped();
  const screen = useWindowDimensions();
  const isBeside = useIsWide() && screen.width > screen.height;
  const box = isBeside
    ? { width: screen.width - STORY_COLUMN_PX, height: screen.height }
    : { width: screen.width, height: screen.height * 0.62 };
  const fit = Math.min(box.width / memory.width, box.height / memory.height);
  const pixels = Math.max(memory.width, memory.height) * Math.min(1, fit * screen.scale);
  const size = pixels > PICTURE_SIDE_PX.near * SHARP_ENOUGH ? 'full' : 'near';

  const media = (
    <Suspense key={`${memory.id} ${memory.pictureVersion}`}>
      {memory.mediaType === 'video' ? (
        <VideoPlayer memory={memory} label={title} />
      ) : (
        <MemoryPhoto memory={memory} size={size} label={title} onZoom={handleZoom} />
      )}
    </Suspense>
  );
  const header = (
    <View className="flex-row justify-between px-1 py-2">
      <Button kind="plain" icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      {memory.mediaType === 'photo' && (
        <Button
          kind="plain"
          icon={ZoomIn}
          iconOnly={isCramped}
          label={t('memory.lookCloser')}
          onPress={handleZoom}
          className="shrink"
        />
      )}
      <Suspense>
        {isZooming && (
          <ZoomView memory={memory} label={title} onClose={() => setIsZooming(false)} />
        )}
      </Suspense>
    </View>
  );
  const words = (
    <View className="w-full max-w-reading grow gap-4 self-center p-5">
      <View className="gap-1">
        <Heading level={1} selectable>
          {title}
        </Heading>
        {!!date && (
          <Text bold size="lead" tone="primary">
            {date}
          </Text>
        )}
      </View>
      <MemoryPeople people={memory.people} isWaiting={'waiting' in memory && !!memory.waiting} />
      <Suspense>{memory.voiceStatus && <SavedVoice memory={memory} />}</Suspense>
      <Suspense>{!!memory.answerCount && <MemoryAnswers memory={memory} />}</Suspense>
      {!!memory.story && (
        <Text selectable size="lead">
          {memory.story}
        </Text>
      )}
      <Suspense>{memory.answerCount !== undefined && <MemoryNotes memory={memory} />}</Suspense>
      <View className="border-t border-border pt-4">
        {!!place && <Text tone="subtle">{place}</Text>}
        {!!memory.authorName && (
          <Text tone="subtle">{t('memory.author', { name: memory.authorName })}</Text>
        )}
      </View>
      {actions}
    </View>
  );

  if (isBeside) {
    return (
      <SafeAreaView role="main" className="flex-1 flex-row bg-background">
        <View className="flex-1 bg-stage p-6">{media}</View>
        <View className="px-3" style={{ width: STORY_COLUMN_PX }}>
          {header}
          <ScrollView key={memory.id}>{words}</ScrollView>
          {footer}
        </View>
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView role="main" className="flex-1 bg-background">
      {header}
      <ScrollView key={memory.id}>
        <View
          className="bg-stage"
          style={{ height: Math.max(LEAST_STAGE_PX * textScale(), memory.height * fit) }}
        >
          {media}
        </View>
        {words}
      </ScrollView>
      {footer}
    </SafeAreaView>
  );
}
