import { useCallback, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { type Move, moveOfFingers } from '@/lib/memory/zoom';
import type { Point } from '@/platform/zoom-types';

/** An unsteady finger that moves less than this still taps. */
const SLOP_PX = 12;

export const fingersOf = ({ nativeEvent }: GestureResponderEvent): Point[] =>
  nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));

interface Dragging {
  props: ViewProps;
  /** A browser ends a drag with a click on whatever was held. */
  isDragging: () => boolean;
}

/** Drags and pinches a surface whose children can still be tapped. */
export function useDragging(onMove: (move: Move) => void): Dragging {
  const fingers = useRef<Point[]>([]);
  const isDragging = useRef(false);
  const handleFingers = (event: GestureResponderEvent): void => {
    fingers.current = fingersOf(event);
  };
  const handleEnd = (): void => {
    setTimeout(() => (isDragging.current = false));
  };
  return {
    isDragging: useCallback(() => isDragging.current, []),
    props: {
      onStartShouldSetResponderCapture(event) {
        handleFingers(event);
        return fingers.current.length > 1;
      },
      onStartShouldSetResponder: () => true,
      onMoveShouldSetResponderCapture(event) {
        const { by } = moveOfFingers(fingers.current, fingersOf(event));
        return !!by && Math.hypot(by.x, by.y) > SLOP_PX;
      },
      onResponderStart: handleFingers,
      onResponderEnd: handleFingers,
      onResponderMove(event) {
        isDragging.current = true;
        onMove(moveOfFingers(fingers.current, fingersOf(event)));
        handleFingers(event);
      },
      onResponderRelease: handleEnd,
      onResponderTerminate: handleEnd,
    },
  };
}
