import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';

export function Tick({ on }: { on: boolean }): ReactElement {
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full border-2 ${
        on ? 'border-card bg-primary' : 'border-outline bg-card'
      }`}
    >
      {on && <Icon of={Check} tone="inverse" size={20} />}
    </View>
  );
}
