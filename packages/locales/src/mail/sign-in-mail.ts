import { type Locale, SIGN_IN_VALID_MINUTES } from '@palace/domain';

import { composeMail, type Mail } from './compose';
import { SIGN_IN_TEXT } from './sign-in-text';

export function signInMail(locale: Locale, { link, code }: { link: string; code: string }): Mail {
  const { subject, openLink, button, orTypeCode, validFor, notYou } = SIGN_IN_TEXT[locale];
  return composeMail(locale, subject, [
    openLink,
    { link, label: button },
    orTypeCode,
    { code },
    validFor(SIGN_IN_VALID_MINUTES),
    notYou,
  ]);
}

export function notInvitedMail(locale: Locale): Mail {
  const { subject, notInvited, notYou } = SIGN_IN_TEXT[locale];
  return composeMail(locale, subject, [notInvited, notYou]);
}
