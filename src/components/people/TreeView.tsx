import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Size } from '@/lib/memory/zoom';

import { TreeCanvas } from './TreeCanvas';

/** Fills the room that is left. A hidden tab measures nothing, and keeps its last size. */
export function TreeView(props: Omit<ComponentProps<typeof TreeCanvas>, 'frame'>): ReactElement {
  const [frame, setFrame] = useState<Size>();
  return (
    <View
      testID="tree-frame"
      className="flex-1 border-y border-border"
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && height > 0 && setFrame({ width, height })}
    >
      {frame && (
        <View className="absolute inset-0">
          <TreeCanvas {...props} frame={frame} />
        </View>
      )}
    </View>
  );
}
