import type { Session } from '@palace/domain';
import type { FastifyReply } from 'fastify';

import type { Services } from '../services';

/** The longest that browsers keep a cookie. The server ends the session sooner if it lies unused. */
const COOKIE_LIFE_SECONDS = 400 * 24 * 60 * 60;

/** A browser keeps the session as a cookie, and a phone keeps the token in the reply. */
export function withCookie(
  { addresses, config }: Services,
  reply: FastifyReply,
  session: Session,
): Session {
  reply.setCookie(config.cookieName, session.token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: addresses.originFor(reply.request.host).startsWith('https:'),
    maxAge: COOKIE_LIFE_SECONDS,
  });
  return session;
}
