import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { spaceKeyProps } from '@/platform/page';

interface Props {
  label: string;
  chosen: boolean;
  onChoose: () => void;
  className?: string;
  children: ReactNode;
}

/** A card that is one option of a radio group. */
export function Choice({ label, chosen, onChoose, className, children }: Props): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onChoose}
      {...spaceKeyProps(onChoose)}
      className={clsx(
        'overflow-hidden rounded-button border-2 active:opacity-70',
        chosen ? 'border-primary bg-accent' : 'border-border bg-card hover:border-outline',
        className,
      )}
    >
      {children}
    </Pressable>
  );
}
