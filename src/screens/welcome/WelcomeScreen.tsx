import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/account/CodeForm';
import { EmailForm, type SentMail } from '@/components/account/EmailForm';
import { OpenInApp } from '@/components/account/OpenInApp';
import { PasskeySignIn } from '@/components/account/PasskeySignIn';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAndroidBack } from '@/hooks/use-android-back';
import { didSessionEnd } from '@/lib/api/account';
import { isInvitationPath, pathOfLink } from '@/lib/links';
import { shownUrl } from '@/platform/links';
import { useLink } from '@/stores/link';
import { usePreferences } from '@/stores/preferences';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<SentMail['delivery']>();
  const isInvited = useLink(({ path }) => isInvitationPath(path ?? ''));
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(() => {
    void didSessionEnd().then(setHasEnded);
  }, []);

  const handleAgain = (): void => setDelivery(undefined);
  useAndroidBack(delivery && handleAgain);

  function handleSent(mail: SentMail): void {
    const url = shownUrl();
    usePreferences.setState({ pathAfterSignIn: url ? pathOfLink(url) : useLink.getState().path });
    setEmail(mail.email);
    setDelivery(mail.delivery);
  }

  if (!delivery) {
    return (
      <WelcomeFrame
        title={t(isInvited ? 'invitation.title' : 'common.product')}
        text={hasEnded ? undefined : t(isInvited ? 'invitation.signIn' : 'welcome.promise')}
      >
        {hasEnded && <Notice text={t('welcome.ended')} />}
        <EmailForm initialEmail={email} onSent={handleSent} />
        <PasskeySignIn />
        <OpenInApp />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame
      title={t(`welcome.${delivery}Title`)}
      text={t(`welcome.${delivery}Text`, { email })}
    >
      <CodeForm email={email} />
      <Button kind="soft" label={t('welcome.again')} onPress={handleAgain} />
    </WelcomeFrame>
  );
}
