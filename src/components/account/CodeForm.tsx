import { zodResolver } from '@hookform/resolvers/zod';
import { codeField } from '@palace/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignIn } from '@/hooks/use-sign-in';

import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { ProblemNotice } from '../ui/notice';

const schema = z.object({ code: codeField });

export function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const signingIn = useSignIn();
  const handleSignIn = handleSubmit(
    ({ code }) => signingIn.isPending || signingIn.mutate({ email, code }),
  );
  return (
    <>
      <Field
        control={control}
        name="code"
        label={t('welcome.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={() => handleSignIn()}
      />
      <ProblemNotice error={signingIn.error} />
      <Button label={t('welcome.signIn')} busy={signingIn.isPending} onPress={handleSignIn} />
    </>
  );
}
