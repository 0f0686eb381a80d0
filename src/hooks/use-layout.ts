import { CRAMPED_BELOW_PX, WIDE_FROM_PX } from '@palace/theme';
import { useWindowDimensions } from 'react-native';

import { textScale } from '@/platform/device';

/** The window's width as text feels it: larger text makes the same window narrower. */
export function useTextWidth(): number {
  return useWindowDimensions().width / textScale();
}

/** Large text on a phone: there is no room for anything beside it. */
export function useIsCramped(): boolean {
  return useTextWidth() < CRAMPED_BELOW_PX;
}

export function useIsWide(): boolean {
  return useTextWidth() >= WIDE_FROM_PX;
}
