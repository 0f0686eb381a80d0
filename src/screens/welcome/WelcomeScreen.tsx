import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/account/CodeForm';
import { EmailForm, type SentMail } from '@/components/account/EmailForm';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Button } from '@/components/ui/button';
import { isInvitationPath } from '@/lib/links';
import { useLink } from '@/stores/link';
import { usePreferences } from '@/stores/preferences';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<SentMail['delivery']>();
  const isInvited = useLink(({ path }) => isInvitationPath(path ?? ''));

  function handleSent(mail: SentMail): void {
    usePreferences.setState({ pathAfterSignIn: useLink.getState().path });
    setEmail(mail.email);
    setDelivery(mail.delivery);
  }

  if (!delivery) {
    return (
      <WelcomeFrame
        title={t(isInvited ? 'invitation.title' : 'common.product')}
        text={t(isInvited ? 'invitation.signIn' : 'welcome.promise')}
      >
        <EmailForm initialEmail={email} onSent={handleSent} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame
      title={t(`welcome.${delivery}Title`)}
      text={t(`welcome.${delivery}Text`, { email })}
    >
      <CodeForm email={email} />
      <Button kind="soft" label={t('welcome.again')} onPress={() => setDelivery(undefined)} />
    </WelcomeFrame>
  );
}
