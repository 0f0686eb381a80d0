import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  name: string;
  /** What pressing it does, for a screen reader. The icon shows the same. */
  action: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function PersonChip({ name, action, icon, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={action}
      onPress={onPress}
      className="min-h-12 max-w-full flex-row items-center gap-2 rounded-[24px] border border-border bg-card py-1 pl-4 pr-3 hover:bg-accent active:bg-accent"
    >
      <Text bold>{name}</Text>
      <Icon of={icon} tone="primary" size={20} />
    </Pressable>
  );
}
