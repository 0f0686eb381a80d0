import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { rememberFocus } from '@/platform/page';
import { readOutFirst } from '@/platform/reading-focus';

const NO_FOCUS_RING = { outlineWidth: 0 };

/** A screen reader and the Tab key begin here when it appears. */
export function ReadFirst(props: ViewProps): ReactElement {
  return <View {...props} ref={readOutFirst} tabIndex={-1} style={NO_FOCUS_RING} />;
}

/** Around a screen: coming back to it, the keyboard goes on from where it left. */
export function KeepsFocus({ children }: { children: ReactNode }): ReactElement {
  const restore = useRef<() => void>(null);
  const isOnTop = useIsFocused();
  useEffect(() => {
    if (isOnTop) restore.current?.();
  }, [isOnTop]);

  function handleFocus(): void {
    restore.current = rememberFocus();
  }

  return (
    <View className="flex-1" onFocus={handleFocus}>
      {children}
    </View>
  );
}
