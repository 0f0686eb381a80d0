import type { Studied } from '@palace/scene/protocol';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMediaSource } from '@/hooks/use-media-source';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useWalkLayout, WALK_MARGIN_PX } from '@/hooks/use-walk-layout';
import { mediaPath } from '@/lib/api/pictures';
import type { Hung } from '@/lib/queue/types';
import { boxAround, matrixOnto, roomBy } from '@/lib/walk/placing';
import { textScale } from '@/platform/device';
import { SilentVideo } from '@/platform/SilentVideo';
import { stopTour, useWalk } from '@/stores/walk';

import { Glass } from '../ui/glass';
import { Text } from '../ui/text';

/** What the walk's own controls take, at the usual text size. */
const CONTROLS_PX = { top: 92, bottom: 180, bottomWhenShort: 92 };
const TWO_LINES_PX = 88;

interface Props {
  memory: Hung;
  corners: Studied['corners'];
}

/** The system's player lies over the scene, which so draws no frame for it and sees no session. */
function ScreenVideo({ memory, corners }: Props): ReactElement | null {
  const source = useMediaSource(mediaPath(memory.id, 'full', memory.pictureVersion));
  const [isOver, setIsOver] = useState(false);
  if (useReducedMotion() || isOver || !source) return null;
  return (
    <View aria-hidden pointerEvents="none" className="absolute" style={boxAround(corners)}>
      <SilentVideo source={source} matrix={matrixOnto(corners)} onOver={() => setIsOver(true)} />
    </View>
  );
}

function AlbumStory({ memory, corners }: Props): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isShort } = useWalkLayout();
  // Until then, the hint on how to move has this place.
  const hasMoved = useWalk(walk => walk.hasMoved);
  const top = insets.top + CONTROLS_PX.top * textScale();
  const bottom = insets.bottom + CONTROLS_PX[isShort ? 'bottomWhenShort' : 'bottom'] * textScale();
  const { side, ...room } = roomBy(boxAround(corners), {
    left: insets.left + WALK_MARGIN_PX,
    top,
    width: width - insets.left - insets.right - 2 * WALK_MARGIN_PX,
    height: height - top - bottom,
  });
  // With no room for it here, the story is still one tap away.
  if (!hasMoved || room.height < TWO_LINES_PX * textScale()) return null;
  return (
    <View
      pointerEvents="box-none"
      className={side === 'above' ? 'absolute justify-end' : 'absolute justify-center'}
      style={room}
    >
      <Glass solid className="shrink overflow-hidden">
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          scrollEventThrottle={200}
          onScroll={stopTour}
          contentContainerClassName="px-6 py-4"
        >
          <Text>{memory.story}</Text>
        </ScrollView>
      </Glass>
    </View>
  );
}

/** When one stops before it, a screen plays its video and an album opens its story. */
export function StudiedMemory(props: Props): ReactElement | null {
  const { displayForm, story, mediaType, mediaStatus, waiting } = props.memory;
  if (displayForm === 'album' && story) return <AlbumStory {...props} />;
  const plays = displayForm === 'screen' && mediaType === 'video' && mediaStatus === 'ready';
  return plays && !waiting ? <ScreenVideo {...props} /> : null;
}
