import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

import { useIsKeyboardOpen } from '@/hooks/use-keyboard';

const UNDER_FIELD_PX = 16;

/** Keeps the field that is typed in within view. iOS does not when the keyboard shrinks a page. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [room, setRoom] = useState(0);
  const isTyping = useIsKeyboardOpen();

  useEffect(() => {
    if (!isTyping || !room || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + UNDER_FIELD_PX - room);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
    );
  }, [isTyping, room]);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    />
  );
}
