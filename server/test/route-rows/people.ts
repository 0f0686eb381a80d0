import { must } from '../client';
import type { Home, Rows } from './home';

const person = async ({ owner, palace }: Home, fields = {}): Promise<string> =>
  must(await owner.post('/people', { palaceId: palace.id, name: 'Anna', ...fields })).id;

const friends = async (h: Home) => ({
  fromPersonId: await person(h),
  toPersonId: await person(h),
  kind: 'friend',
});

export const people: Rows = {
  owned: {
    'GET /people': h => [`/people?palaceId=${h.palace.id}`],
    'POST /people': h => ['/people', { palaceId: h.palace.id, name: 'Anna' }],
    'GET /people/:id': async h => [`/people/${await person(h)}`],
    'PATCH /people/:id': async h => [`/people/${await person(h)}`, { name: 'Ans' }],
    'DELETE /people/:id': async h => [`/people/${await person(h)}`],
    'GET /people/:id/memories': async h => [`/people/${await person(h)}/memories`],
    'GET /people/:id/portrait': async h => [
      `/people/${await person(h, { portraitUploadId: h.uploadId })}/portrait`,
    ],
    'POST /memories/tag': async h => [
      '/memories/tag',
      { memoryIds: [h.memory.id], personIds: [await person(h)] },
    ],
    'GET /relations': h => [`/relations?palaceId=${h.palace.id}`],
    'POST /relations': async h => ['/relations', await friends(h)],
    'DELETE /relations/:id': async h => [
      `/relations/${must(await h.owner.post('/relations', await friends(h))).id}`,
    ],
  },
};
