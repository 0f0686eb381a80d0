import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field } from '../ui/field';

const EMAIL_MAX_CHARS = 254;

export function EmailField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof Field<Values, Parsed>>,
): ReactElement {
  return (
    <Field
      maxChars={EMAIL_MAX_CHARS}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}
