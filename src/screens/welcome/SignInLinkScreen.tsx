import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenInApp } from '@/components/account/OpenInApp';
import { Button } from '@/components/ui/button';
import { ProblemNotice } from '@/components/ui/notice';
import { MessagePage } from '@/components/ui/states';
import { useSignIn } from '@/hooks/use-sign-in';
import { ApiProblem, isPassing } from '@/lib/api/problem';
import { HOME_PATH } from '@/lib/links';
import { replaceLink } from '@/stores/link';
import { usePreferences } from '@/stores/preferences';

/** It waits for a press, because mail scanners open links too and would use this one up. */
export function SignInLinkScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const handleLeave = (): void =>
    replaceLink(usePreferences.getState().pathAfterSignIn ?? HOME_PATH);
  const signingIn = useSignIn(handleLeave);
  const error = token ? signingIn.error : new ApiProblem('sign_in_invalid');
  return (
    <MessagePage icon={KeyRound} title={t('common.product')} text={t('welcome.linkText')}>
      <ProblemNotice error={error} />
      {(!error || isPassing(error)) && (
        <Button
          label={t('welcome.signIn')}
          busy={signingIn.isPending}
          onPress={() => signingIn.mutate({ token })}
        />
      )}
      {!error && <OpenInApp />}
      {error && <Button kind="soft" label={t('welcome.startAgain')} onPress={handleLeave} />}
    </MessagePage>
  );
}
