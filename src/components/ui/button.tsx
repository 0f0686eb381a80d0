import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';

import { Icon } from './icon';
import { Text } from './text';
import { usePalette } from './tinted';

const buttonClasses = cva(
  'max-w-full flex-row items-center justify-center gap-2 py-2 active:opacity-70',
  {
    variants: {
      kind: {
        main: 'min-h-14 rounded-button bg-primary px-5 hover:opacity-90',
        soft: 'min-h-14 rounded-button bg-accent px-5 hover:opacity-90',
        plain: 'min-h-12 min-w-12 rounded-button px-3 hover:bg-pressed',
        danger: 'min-h-14 rounded-button bg-danger px-5 hover:opacity-90',
        caution: 'min-h-14 rounded-button border border-danger px-5 hover:bg-alarm',
      },
    },
  },
);

const TONES = {
  main: 'inverse',
  soft: 'primary',
  plain: 'primary',
  danger: 'inverse',
  caution: 'danger',
} as const;

interface Props {
  label: string;
  /** What a screen reader says, where the label alone does not tell this button from others. */
  name?: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: LucideIcon;
  iconOnly?: boolean;
  /** It ignores presses meanwhile, but keeps the keyboard's focus. */
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  name,
  onPress,
  kind = 'main',
  icon,
  iconOnly,
  busy,
  className,
}: Props): ReactElement {
  const tone = TONES[kind];
  const palette = usePalette();
  const isCramped = useIsCramped();
  // Large words need the icon's room. An icon that stands alone grows with them.
  const showsIcon = iconOnly || !isCramped || kind === 'plain';
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      className={buttonClasses({ kind, className })}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} size={24} />
      ) : (
        icon && showsIcon && <Icon of={icon} tone={tone} size={iconOnly && isCramped ? 36 : 24} />
      )}
      {!iconOnly && (
        <Text bold size="label" tone={tone} className="text-center">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
