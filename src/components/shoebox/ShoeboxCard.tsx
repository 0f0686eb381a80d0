import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading, Text } from '../ui/text';
import { PrintFan } from './PrintFan';

interface Props {
  title: string;
  detail?: string;
  pictures?: ReactNode;
  children?: ReactNode;
}

/** The top of every step, so that they read as one. */
export function ShoeboxCard({ title, detail, pictures, children }: Props): ReactElement {
  return (
    <View className="gap-3 overflow-hidden rounded-card border border-border bg-card p-5">
      <PrintFan>{pictures}</PrintFan>
      <View className="gap-1">
        <Heading level={2} className="text-center">
          {title}
        </Heading>
        {!!detail && (
          <Text tone="subtle" className="text-center">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
