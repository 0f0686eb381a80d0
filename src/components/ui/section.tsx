import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading, Text } from './text';

interface Props {
  title: string;
  intro?: string;
  children: ReactNode;
}

/** A titled part of a page. */
export function Section({ title, intro, children }: Props): ReactElement {
  return (
    <View className="gap-4">
      <View className="gap-1">
        <Heading level={2}>{title}</Heading>
        {!!intro && <Text tone="subtle">{intro}</Text>}
      </View>
      {children}
    </View>
  );
}
