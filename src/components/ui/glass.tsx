import { FLOAT_SHADOW } from '@palace/theme';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

/** A floating panel. It has no blur, which would cost frames, so over text it has to be solid. */
export function Glass({
  solid,
  className,
  ...props
}: ViewProps & { solid?: boolean }): ReactElement {
  return (
    <View
      {...props}
      className={clsx(
        'rounded-float border',
        solid ? 'border-border bg-card' : 'border-rim bg-glass',
        className,
      )}
      style={styles.float}
    />
  );
}

interface ButtonProps extends PressableProps {
  icon: LucideIcon;
  label: string;
  /** For large text on a small screen, where labels would cover everything else. */
  iconOnly?: boolean;
  emphasis?: 'filled' | 'chosen';
}

const GROUNDS = { filled: 'bg-primary active:opacity-70', chosen: 'bg-pressed' };

/** An icon over its label, for use on glass. */
export function GlassButton({
  icon,
  label,
  iconOnly,
  emphasis,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = emphasis === 'filled' ? 'inverse' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      className={clsx(
        'min-h-14 min-w-14 items-center justify-center rounded-[24px] py-1',
        emphasis ? GROUNDS[emphasis] : 'hover:bg-pressed active:bg-pressed',
        className,
      )}
    >
      <Icon of={icon} tone={tone} size={iconOnly ? 32 : 22} />
      {!iconOnly && (
        <Text size="label" tone={tone} className="text-center">
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ float: { boxShadow: FLOAT_SHADOW } });
