import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasTouchScreen, textScale } from '@/platform/device';

import { useTextWidth } from './use-layout';

/** Between the controls and the edge of the screen. */
export const WALK_MARGIN_PX = 12;

const ONE_BAR_FROM_PX = 640;
const TOOLS_FROM_PX = 960;
const LABELS_FROM_PX = 315;
const TALL_FROM_PX = 520;

export interface WalkLayout {
  /** The four buttons stand two by two, beside the joystick. */
  isNarrow: boolean;
  /** The caption stands beside the buttons, not above them. */
  isShort: boolean;
  iconsOnly: boolean;
  /** Find and Arrange have buttons of their own, besides their rows in the room's menu. */
  showsTools: boolean;
  joystick: { left: number; bottom: number } | null;
}

export function useWalkLayout(): WalkLayout {
  const textWidth = useTextWidth();
  const { height } = useWindowDimensions();
  const { left, bottom } = useSafeAreaInsets();
  const isNarrow = textWidth < ONE_BAR_FROM_PX;
  const hasJoystick = isNarrow || hasTouchScreen();
  const joystick = useMemo(
    () =>
      hasJoystick ? { left: left + WALK_MARGIN_PX, bottom: bottom + WALK_MARGIN_PX + 4 } : null,
    [hasJoystick, left, bottom],
  );
  return {
    isNarrow,
    isShort: !isNarrow && height / textScale() < TALL_FROM_PX,
    iconsOnly: textWidth < LABELS_FROM_PX,
    showsTools: textWidth >= TOOLS_FROM_PX,
    joystick,
  };
}
