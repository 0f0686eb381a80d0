import type { View } from 'react-native';

/** The Tab key goes on from it too. It needs a `tabIndex` of -1. */
export function readOutFirst(view: View | null): void {
  view?.focus();
}
