import { INVITE_VALID_DAYS, type Locale, type VisitorRole } from '@palace/domain';

import { composeMail, type Mail } from './compose';
import { INVITATION_TEXT } from './invitation-text';

interface Facts {
  inviter: { displayName: string; email: string };
  palace: string;
  room: string;
  role: VisitorRole;
  link: string;
}

/** Anyone can choose any name, so the inviter's address stands beside it. */
export function invitationMail(locale: Locale, { inviter, palace, room, role, link }: Facts): Mail {
  const text = INVITATION_TEXT[locale];
  const { displayName, email } = inviter;
  return composeMail(locale, text.subject(displayName || email, palace), [
    text.invites(displayName ? `${displayName} (${email})` : email, room, palace),
    text[role],
    { link, label: text.button },
    text.howTo(INVITE_VALID_DAYS),
    text.unknown,
  ]);
}
