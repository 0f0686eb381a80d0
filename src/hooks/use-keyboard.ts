import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { textScale } from '@/platform/device';

/** Lower than this, a keyboard and two bars leave no room for a field. */
const ROOMY_FROM_PX = 500;

function watchKeyboard(onChange: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => watches.forEach(watch => watch.remove());
}

/** Never in a browser, which makes room for its keyboard itself. */
export const useIsKeyboardOpen = (): boolean =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());

/** While typing on a phone held sideways, or with large text. Bars then give way to the field. */
export function useIsKeyboardCrowding(): boolean {
  const { height } = useWindowDimensions();
  return useIsKeyboardOpen() && height / textScale() < ROOMY_FROM_PX;
}
