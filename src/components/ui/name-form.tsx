import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameField, NAME_MAX_CHARS, nameField } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { z } from 'zod';

import { Button } from './button';
import { Field } from './field';
import { ProblemNotice } from './notice';
import { Text } from './text';

interface Props<Saved> {
  label: string;
  submitLabel: string;
  initial?: string;
  optional?: boolean;
  suggestions?: string[];
  autoFocus?: boolean;
  save: (name: string) => Promise<Saved>;
  onSaved: (saved: Saved) => void;
}

/** Names or renames one thing. */
export function NameForm<Saved>({
  label,
  submitLabel,
  initial = '',
  optional,
  suggestions = [],
  autoFocus,
  save,
  onSaved,
}: Props<Saved>): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ name: optional ? displayNameField : nameField })),
    defaultValues: { name: initial },
  });
  const saving = useMutation({ mutationFn: (name: string) => save(name), onSuccess: onSaved });
  const handleSubmit = form.handleSubmit(({ name }) => saving.isPending || saving.mutate(name));
  return (
    <View className="gap-4">
      <Field
        control={form.control}
        name="name"
        label={label}
        maxChars={NAME_MAX_CHARS}
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={() => handleSubmit()}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map(name => (
            <Pressable
              key={name}
              role="button"
              onPress={() => form.setValue('name', name, { shouldValidate: true })}
              className="min-h-12 max-w-full justify-center rounded-float bg-accent px-4 active:opacity-70"
            >
              <Text tone="primary">{name}</Text>
            </Pressable>
          ))}
        </View>
      )}
      <ProblemNotice error={saving.error} />
      <Button label={submitLabel} busy={saving.isPending} onPress={handleSubmit} />
    </View>
  );
}
