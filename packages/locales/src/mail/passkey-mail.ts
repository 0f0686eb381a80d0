import type { Locale } from '@palace/domain';

import { composeMail, type Mail } from './compose';

const PASSKEY_TEXT: Record<Locale, Record<'subject' | 'added' | 'notYou' | 'button', string>> = {
  en: {
    subject: 'A passkey was added to your account',
    added:
      'A passkey was added to your Family Memory Palace account. It signs you in without an e-mail. If that was you, all is well.',
    notYou: 'If it was not you, remove it now. That also signs out every other device.',
    button: 'See your passkeys',
  },
  nl: {
    subject: 'Er is een passkey aan uw account toegevoegd',
    added:
      'Er is een passkey toegevoegd aan uw account bij Family Memory Palace. Daarmee logt u in zonder e-mail. Was u dat zelf? Dan is alles in orde.',
    notYou:
      'Was u het niet? Haal hem dan meteen weg. Alle andere apparaten worden dan ook uitgelogd.',
    button: 'Uw passkeys bekijken',
  },
  de: {
    subject: 'Ihrem Konto wurde ein Passkey hinzugefügt',
    added:
      'Ihrem Konto bei Family Memory Palace wurde ein Passkey hinzugefügt. Damit melden Sie sich ohne E-Mail an. Wenn Sie das waren, ist alles in Ordnung.',
    notYou:
      'Wenn Sie es nicht waren, entfernen Sie ihn bitte gleich. Dabei werden auch alle anderen Geräte abgemeldet.',
    button: 'Ihre Passkeys ansehen',
  },
  fr: {
    subject: 'Une clé d’accès a été ajoutée à votre compte',
    added:
      'Une clé d’accès a été ajoutée à votre compte Family Memory Palace. Elle permet de se connecter sans e-mail. Si c’était vous, tout va bien.',
    notYou: 'Sinon, retirez-la dès maintenant. Tous les autres appareils seront aussi déconnectés.',
    button: 'Voir vos clés d’accès',
  },
  es: {
    subject: 'Se ha añadido una llave de acceso a su cuenta',
    added:
      'Se ha añadido una llave de acceso a su cuenta de Family Memory Palace. Sirve para iniciar sesión sin correo. Si ha sido usted, todo está en orden.',
    notYou:
      'Si no ha sido usted, quítela ahora. Así también se cierra la sesión en los demás dispositivos.',
    button: 'Ver sus llaves de acceso',
  },
};

export function passkeyAddedMail(locale: Locale, link: string): Mail {
  const { subject, added, notYou, button } = PASSKEY_TEXT[locale];
  return composeMail(locale, subject, [added, notYou, { link, label: button }]);
}
