import { useEffect } from 'react';

import { holdScreenOn } from '@/platform/screen-lock';

/** For what goes on without a touch, and would be cut off when the screen locks. */
export function useScreenOn(isNeeded: boolean): void {
  useEffect(() => (isNeeded ? holdScreenOn() : undefined), [isNeeded]);
}
