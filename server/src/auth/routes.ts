import { magicLinkInput, magicLinkSentSchema, sessionSchema, verifyInput } from '@palace/domain';
import { notInvitedMail, signInMail } from '@palace/locales/mail';

import type { Api } from '../http/api';
import { sessionTokenOf } from '../http/guards';
import type { Services } from '../services';
import { isAdmitted } from './admission';
import { withCookie } from './cookie';
import { endSession } from './sessions';
import { offerSignIn, signInByCode, signInByLink, withdrawSignIn } from './sign-in';

const TRIES_PER_MINUTE = 200;

export function authRoutes(api: Api, services: Services): void {
  const { addresses } = services;
  const { cookieName } = services.config;
  const config = { isPublic: true, rateLimit: { max: TRIES_PER_MINUTE } };

  api.post(
    '/auth/magic-link',
    { config, schema: { body: magicLinkInput, response: { 202: magicLinkSentSchema } } },
    async (request, reply) => {
      const { email, locale = 'en' } = request.body;
      const offer = await offerSignIn(services, {
        email,
        locale,
        networkAddress: request.ip,
        origin: addresses.originFor(request.host),
      });
      const mail = (await isAdmitted(services, email))
        ? signInMail(locale, offer)
        : notInvitedMail(locale);
      try {
        await services.mailer.send(email, mail);
      } catch (error) {
        // A mail that never left should not count against the limit.
        await withdrawSignIn(services, offer.id);
        throw error;
      }
      return reply.code(202).send({ delivery: services.mailer.delivery });
    },
  );

  api.post(
    '/auth/magic-link/verify',
    { config, schema: { body: verifyInput, response: { 200: sessionSchema } } },
    async ({ body }, reply) => {
      const session =
        'token' in body
          ? await signInByLink(services, body.token)
          : await signInByCode(services, body.email, body.code);
      return withCookie(services, reply, session);
    },
  );

  // Public, so that a session which has already ended can still clear its cookie.
  api.post('/auth/sign-out', { config }, async (request, reply) => {
    const token = sessionTokenOf(request, cookieName);
    if (token) await endSession(services, token);
    return reply.clearCookie(cookieName, { path: '/' }).code(204).send();
  });
}
