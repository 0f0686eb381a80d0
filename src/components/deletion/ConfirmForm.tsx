import { zodResolver } from '@hookform/resolvers/zod';
import { confirmsDeletion } from '@palace/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';

interface Props {
  /** The names of the palaces that will go, or else the address. */
  asked: string[];
  isAddress: boolean;
  busy: boolean;
  onConfirm: (typed: string[]) => void;
  /** Why the last try failed. */
  children: ReactNode;
}

/** Enter does not send it: only the button that says what it does. */
export function ConfirmForm({ asked, isAddress, busy, onConfirm, children }: Props): ReactElement {
  const { t } = useTranslation();
  const fields = asked.map(text =>
    z.string().refine(typed => confirmsDeletion([typed], [text]), 'not_the_same'),
  );
  const form = useForm<Record<string, string>>({
    resolver: zodResolver(
      z.object(Object.fromEntries(fields.map((field, index) => [`typed${index}`, field]))),
    ),
    defaultValues: Object.fromEntries(asked.map((_, index) => [`typed${index}`, ''])),
  });
  return (
    <Section title={t('deletion.confirm')}>
      {asked.map((text, index) => (
        <Field
          key={index}
          control={form.control}
          name={`typed${index}`}
          label={t(isAddress ? 'deletion.typeAddress' : 'deletion.typeName', { text })}
          inputMode={isAddress ? 'email' : 'text'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      ))}
      {children}
      <Button
        kind="danger"
        icon={Trash}
        label={t('deletion.submit')}
        busy={busy}
        onPress={form.handleSubmit(typed => onConfirm(Object.values(typed)))}
      />
    </Section>
  );
}
