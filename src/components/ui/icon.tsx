import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from './text';
import { usePalette } from './tinted';

interface Props {
  of: ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;
  tone?: Tone;
  size?: number;
}

export function Icon({ of: Drawing, tone = 'foreground', size = 24 }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing color={palette[tone]} size={size} strokeWidth={size > 30 ? 1.75 : 2.25} />
    </View>
  );
}

export function IconDisc({ of, large }: { of: LucideIcon; large?: boolean }): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full bg-accent ${
        large ? 'h-24 w-24' : 'h-11 w-11'
      }`}
    >
      <Icon of={of} tone="primary" size={large ? 44 : 22} />
    </View>
  );
}
