import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';

/** Round where one of several is picked, and square where each is ticked by itself. */
export function Tick({ on, square }: { on: boolean; square?: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        'h-9 w-9 items-center justify-center border-2',
        square ? 'rounded-[8px]' : 'rounded-full',
        on ? 'border-card bg-primary' : 'border-outline bg-card',
      )}
    >
      {on && <Icon of={Check} tone="inverse" size={20} />}
    </View>
  );
}
