import { must } from '../client';
import { savePlan } from '../handover';
import type { Home, Rows } from './home';

const heirEmails = ['heir@example.org'];

const planned = async ({ owner, palace, others }: Home) =>
  must(await savePlan(owner, palace.id, others.stranger.user.email, heirEmails));

export const legacy: Rows = {
  own: {
    'GET /legacy-plans': async h => (await planned(h)) && ['/legacy-plans'],
    'GET /verifications': async h => (await planned(h)) && ['/verifications'],
    'POST /me/still-here': () => ['/me/still-here'],
  },
  owned: {
    'PUT /palaces/:id/legacy-plan': h => [
      `/palaces/${h.palace.id}/legacy-plan`,
      { verifierEmail: '', heirEmails },
    ],
    'DELETE /palaces/:id/legacy-plan': async h => [
      `/palaces/${(await planned(h)).palaceId}/legacy-plan`,
    ],
  },
  verifying: {
    'GET /verifications/:id': async h => [`/verifications/${(await planned(h)).id}`],
    'POST /verifications/:id/confirm': async h => [
      `/verifications/${(await planned(h)).id}/confirm`,
      { declaration: true },
    ],
  },
};
