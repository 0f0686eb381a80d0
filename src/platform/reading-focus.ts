import { AccessibilityInfo, type View } from 'react-native';

/** A ref for a view that is to be read out as soon as it shows. */
export function readOutFirst(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
