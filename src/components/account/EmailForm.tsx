import { zodResolver } from '@hookform/resolvers/zod';
import { emailField, type MagicLinkSent } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useLocale } from '@/hooks/use-language';
import { requestSignInMail } from '@/lib/api/account';
import { codeOf } from '@/lib/api/problem';
import { changeServer } from '@/lib/api/servers';
import { originOf } from '@/lib/links';
import { ASKS_FOR_ADDRESS, BUILT_IN_ADDRESS, keepAddress, serverAddress } from '@/platform/server';

import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { ProblemNotice } from '../ui/notice';
import { CertificateHelp } from './CertificateHelp';
import { EmailField } from './EmailField';

const schema = z.object({
  address: ASKS_FOR_ADDRESS
    ? z.string().transform(originOf).pipe(z.string('bad_address'))
    : z.string(),
  email: emailField,
});

export type SentMail = MagicLinkSent & { email: string };

interface Props {
  initialEmail: string;
  onSent: (mail: SentMail) => void;
}

export function EmailForm({ initialEmail, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { address: '', email: initialEmail },
  });
  const [showsAddress, setShowsAddress] = useState(ASKS_FOR_ADDRESS && !BUILT_IN_ADDRESS);
  useEffect(() => {
    void serverAddress().then(address => {
      setValue('address', address);
      if (address !== BUILT_IN_ADDRESS) setShowsAddress(true);
    });
  }, [setValue]);

  const sending = useMutation({
    async mutationFn({ address, email }: z.output<typeof schema>): Promise<SentMail> {
      await keepAddress(address);
      return { ...(await requestSignInMail(email, locale)), email };
    },
    onSuccess: onSent,
  });
  const handleSend = handleSubmit(values => sending.isPending || sending.mutate(values));

  async function handleAddress(): Promise<void> {
    const address = originOf(getValues('address'));
    if (address) await changeServer(address);
  }

  return (
    <>
      {showsAddress && (
        <Field
          control={control}
          name="address"
          label={t('welcome.address')}
          hint={t('welcome.addressHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onEndEditing={handleAddress}
        />
      )}
      <EmailField
        control={control}
        name="email"
        label={t('welcome.email')}
        hint={t('welcome.emailHint')}
        autoComplete="email"
        onSubmitEditing={() => handleSend()}
      />
      <ProblemNotice error={sending.error} />
      {sending.isError && codeOf(sending.error) === 'network' && (
        <CertificateHelp address={sending.variables.address} />
      )}
      <Button label={t('welcome.send')} busy={sending.isPending} onPress={handleSend} />
      {ASKS_FOR_ADDRESS && !showsAddress && (
        <Button kind="plain" label={t('links.ownServer')} onPress={() => setShowsAddress(true)} />
      )}
    </>
  );
}
