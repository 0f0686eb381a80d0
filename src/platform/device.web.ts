import { REM_PX } from '@palace/theme';

const LOW_MEMORY_GB = 1;

/** Only Chromium tells. Elsewhere a device that can't cope loses its graphics context. */
export const isLowOnMemory = (): boolean =>
  'deviceMemory' in navigator && Number(navigator.deviceMemory) <= LOW_MEMORY_GB;

export const hasTouchScreen = (): boolean => matchMedia('(any-pointer: coarse)').matches;

export const textScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / REM_PX;
