import { DISPUTE_DAYS, WATCHED_DAYS } from '@palace/domain';

import { DAY_MS, HOUR_MS } from '../src/infra/clock';
import { must } from './client';
import type { PalaceServer } from './palace-server';
import { newUser, type Someone } from './visitors';
import { serverWithSmtp } from './with-smtp';

/** Short enough not to pass for an outage. */
const STEP_MS = 2.9 * HOUR_MS;

export const savePlan = (
  owner: Someone,
  palaceId: string,
  verifierEmail: string,
  heirEmails: string[],
) => owner.send('PUT', `/palaces/${palaceId}/legacy-plan`, { verifierEmail, heirEmails });

export const confirm = (verifier: Someone, plan: { id: string }) =>
  verifier.post(`/verifications/${plan.id}/confirm`, { declaration: true });

/** Lets time pass on a server that stays up. */
export async function runFor(server: PalaceServer, ms: number) {
  for (let left = ms; left > 0; left -= STEP_MS) await server.skipAhead(Math.min(left, STEP_MS));
}

/** From the owner's mail until `spareMs` before the end. Only the last days need the server up. */
export async function waitOut(server: PalaceServer, spareMs = 0) {
  await server.skipAhead(0);
  await server.skipAhead((DISPUTE_DAYS - WATCHED_DAYS) * DAY_MS - HOUR_MS);
  await runFor(server, WATCHED_DAYS * DAY_MS + HOUR_MS - spareMs);
}

/** A whole handover, which takes a server with SMTP and 30 days of its clock. */
export async function handOver(
  server: PalaceServer,
  owner: Someone,
  palaceId: string,
  heirEmails: string[],
) {
  const verifier = await newUser(server);
  const plan = must(await savePlan(owner, palaceId, verifier.user.email, heirEmails));
  must(await confirm(verifier, plan));
  await waitOut(server);
  return { plan, verifier };
}

/** Rosa's palace with an active plan, on a server of its own that sends real mail. */
export async function plannedPalace(heirEmails = ['anna@example.org']) {
  const { server, smtp } = await serverWithSmtp();
  const owner = await newUser(server, 'rosa@example.org');
  const verifier = await newUser(server, 'vera@example.org');
  const built = await owner.createPalace();
  const plan = must(await savePlan(owner, built.palace.id, verifier.user.email, heirEmails));
  await server.skipAhead(0);
  return {
    ...built,
    server,
    smtp,
    owner,
    verifier,
    plan,
    progress: async () => must(await verifier.get(`/verifications/${plan.id}`)),
    subjectsTo: (email: string) => smtp.mailsTo(email).map(({ subject }) => subject),
  };
}
