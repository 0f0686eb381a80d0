import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Equal columns. Cells in one row are equally tall, if they grow. */
export function Grid({
  columns,
  children,
  ...props
}: ViewProps & { columns: number }): ReactElement {
  const cell = { width: `${Math.floor(1e4 / columns) / 100}%` } as const;
  return (
    <View {...props} className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children).map(child => (
        <View key={(child as ReactElement).key} className="p-1.5" style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}
