import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { FONTS } from '@/platform/fonts';

const textClasses = cva('min-w-0 shrink', {
  variants: {
    size: {
      label: 'text-label',
      body: 'text-body',
      lead: 'text-lead',
      heading: 'text-heading',
      title: 'text-title',
      display: 'text-display',
    },
    tone: {
      foreground: 'text-foreground',
      subtle: 'text-subtle',
      primary: 'text-primary',
      inverse: 'text-inverse',
      danger: 'text-danger',
    },
  },
  defaultVariants: { size: 'body', tone: 'foreground' },
});

type Props = TextProps & VariantProps<typeof textClasses> & { bold?: boolean };

export type Tone = NonNullable<Props['tone']>;

export function Text({ size, tone, bold, className, ...props }: Props): ReactElement {
  return (
    <NativeText
      {...props}
      className={textClasses({ size, tone, className })}
      style={bold ? FONTS.bold : FONTS.regular}
    />
  );
}

const SIZE_BY_LEVEL = { 1: 'title', 2: 'heading', 3: 'lead' } as const;

export function Heading({ level, ...props }: Props & { level: 1 | 2 | 3 }): ReactElement {
  return <Text bold role="heading" aria-level={level} size={SIZE_BY_LEVEL[level]} {...props} />;
}
