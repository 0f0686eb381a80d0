import type { FastifyRequest } from 'fastify';

import { userOfSession } from '../auth/sessions';
import type { Addresses } from '../infra/addresses';
import { Refusal } from '../infra/refusal';
import type { Services } from '../services';

export const isRead = ({ method }: FastifyRequest): boolean =>
  method === 'GET' || method === 'HEAD';

const bearerOf = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

export const sessionTokenOf = (request: FastifyRequest, cookieName: string): string | undefined =>
  bearerOf(request) ?? request.cookies[cookieName];

/** Browsers say where a request comes from. SameSite alone would trust every other port of localhost. */
function isCrossSite({ headers, host }: FastifyRequest, addresses: Addresses): boolean {
  const site = headers['sec-fetch-site'];
  if (site) return site !== 'same-origin' && site !== 'none';
  const { origin } = headers;
  if (!origin || origin === addresses.originFor(host)) return false;
  return !URL.canParse(origin) || new URL(origin).host !== host;
}

/** Runs before every route, and before any body is read. */
export async function guard(request: FastifyRequest, services: Services): Promise<void> {
  const { addresses } = services;
  if (!addresses.isOurs(request.hostname)) {
    throw new Refusal(
      'not_allowed',
      'This server does not answer to that name. Its operator can set PUBLIC_URL.',
    );
  }
  if (!isRead(request) && !bearerOf(request) && isCrossSite(request, addresses)) {
    throw new Refusal('not_allowed', 'Requests from other sites are refused.');
  }
  if (request.is404 || request.routeOptions.config.isPublic) return;

  const token = sessionTokenOf(request, services.config.cookieName);
  const user = token && (await userOfSession(services, token));
  if (!user) throw new Refusal('signed_out', 'Sign in first.');
  request.caller = { ...services, user };
}
