import type { DisplayForm } from '@palace/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

const LINES = ['w-full', 'w-full', 'w-2/3'];

/** A small drawing of a display form, with the memory's own picture in it. */
export function FormSample({
  form,
  children,
}: {
  form: DisplayForm;
  children: ReactNode;
}): ReactElement {
  const picture = (
    <View className="flex-1 items-center justify-center overflow-hidden bg-accent">{children}</View>
  );
  const drawings = {
    frame: (
      <View className="h-16 w-20 rounded-sm border-4 border-primary bg-card p-1">{picture}</View>
    ),
    album: (
      <View className="h-16 w-24 flex-row rounded border-2 border-b-4 border-primary bg-card">
        <View className="flex-1 border-r border-primary px-1 py-2">{picture}</View>
        <View className="flex-1 justify-center gap-1.5 px-1.5">
          {LINES.map((width, index) => (
            <View key={index} className={`h-0.5 bg-outline ${width}`} />
          ))}
        </View>
      </View>
    ),
    screen: (
      <>
        <View className="h-14 w-24 rounded-md border-4 border-foreground">{picture}</View>
        <View className="h-1 w-3 bg-foreground" />
        <View className="h-1 w-10 rounded-full bg-foreground" />
      </>
    ),
    orb: (
      <>
        <View className="h-14 w-14 overflow-hidden rounded-full border-2 border-primary">
          {picture}
        </View>
        <View className="mt-0.5 h-1.5 w-8 rounded-t-md bg-primary" />
      </>
    ),
  };
  return (
    <View aria-hidden className="h-16 items-center">
      {drawings[form]}
    </View>
  );
}
