import { MOST_TEXT_SCALE } from '@palace/theme';
import { PixelRatio } from 'react-native';
import { getTotalMemorySync, isLowRamDevice } from 'react-native-device-info';

const LOW_MEMORY_BYTES = 1.2e9;

export const isLowOnMemory = (): boolean =>
  isLowRamDevice() || getTotalMemorySync() < LOW_MEMORY_BYTES;

export const hasTouchScreen = (): boolean => true;

/** 1 at the usual text size. */
export const textScale = (): number => Math.min(PixelRatio.getFontScale(), MOST_TEXT_SCALE);
