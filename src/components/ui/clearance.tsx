import { createContext, type ReactElement, use } from 'react';
import { View } from 'react-native';

/** The height of a bar that floats over the bottom of the screen. */
export const FloatingBarHeight = createContext(0);

/** Ends a scrolling page, so that its last line can be brought out from under that bar. */
export function Clearance(): ReactElement {
  return <View style={{ height: use(FloatingBarHeight) }} />;
}
