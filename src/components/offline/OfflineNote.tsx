import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Glass } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Floats over a room or a picture. Taps go through it. */
export function OfflineNote({ text }: { text: string }): ReactElement {
  return (
    <Glass
      accessible
      role="status"
      aria-live="polite"
      pointerEvents="none"
      className="max-w-full flex-row items-center gap-2 self-center px-4 py-1.5"
    >
      <Icon of={CloudOff} size={20} />
      <Text size="label">{text}</Text>
    </Glass>
  );
}
