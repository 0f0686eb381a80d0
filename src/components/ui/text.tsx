import { MOST_TEXT_SCALE } from '@palace/theme';
import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';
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
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      className={textClasses({ size, tone, className })}
      style={bold ? FONTS.bold : FONTS.regular}
    />
  );
}

const SIZE_BY_LEVEL = { 1: 'title', 2: 'heading', 3: 'lead' } as const;
/** Headings grow less than other text, so that a long word still fits a phone's line. */
const CRAMPED_SIZE_BY_LEVEL = { 1: 'heading', 2: 'lead', 3: 'body' } as const;

export function Heading({ level, ...props }: Props & { level: 1 | 2 | 3 }): ReactElement {
  const isCramped = useIsCramped();
  const usual = (isCramped ? CRAMPED_SIZE_BY_LEVEL : SIZE_BY_LEVEL)[level];
  return <Text bold role="heading" aria-level={level} {...props} size={props.size ?? usual} />;
}
