import { useMutation, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignIn } from '@/hooks/use-sign-in';
import { askForPasskey, passkeyOfferQuery } from '@/lib/api/passkeys';

import { Button } from '../ui/button';
import { ProblemNotice } from '../ui/notice';

export function PasskeySignIn(): ReactElement | null {
  const { t } = useTranslation();
  const { data: isOffered } = useQuery(passkeyOfferQuery);
  const signingIn = useSignIn();
  const asking = useMutation({
    async mutationFn() {
      const proof = await askForPasskey();
      if (proof) await signingIn.mutateAsync(proof);
    },
  });
  if (!isOffered) return null;
  return (
    <>
      <ProblemNotice error={asking.error} />
      <Button
        kind="soft"
        icon={KeyRound}
        label={t('passkeys.signIn')}
        busy={asking.isPending}
        onPress={asking.mutate}
      />
    </>
  );
}
