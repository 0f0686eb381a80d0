import type { AppText } from '@palace/locales';
import { MOST_TEXT_SCALE } from '@palace/theme';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { FONTS } from '@/platform/fonts';

import { Text } from './text';
import { usePalette } from './tinted';

interface Props<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Named in the message when it is passed. Typing is never cut off. */
  maxChars?: number;
}

export function Field<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  maxChars,
  ...input
}: Props<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message as keyof AppText['field'] | undefined;
  const note = problem ? t(`field.${problem}`, { max: maxChars?.toLocaleString(locale) }) : hint;
  const noteId = `${name}-note`;
  return (
    <View className="gap-2">
      <Text bold>{label}</Text>
      {/* Above the field, where neither the keyboard nor the Save bar can hide it. */}
      {problem && (
        <Text id={noteId} role="alert" tone="danger">
          {note}
        </Text>
      )}
      <TextInput
        {...input}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        aria-label={label}
        aria-invalid={!!problem}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        placeholderTextColor={palette.subtle}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        style={FONTS.regular}
        className={clsx(
          'rounded-field border bg-card px-4 py-3 text-lead text-foreground',
          // iOS follows the caret only in a field that scrolls by itself.
          input.multiline ? 'min-h-44 native:max-h-56' : 'min-h-14',
          problem ? 'border-2 border-danger' : 'border-outline',
        )}
      />
      {!problem && !!hint && (
        <Text id={noteId} tone="subtle">
          {hint}
        </Text>
      )}
    </View>
  );
}
