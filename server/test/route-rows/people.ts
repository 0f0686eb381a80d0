import { must } from '../client';
import type { Home, Rows } from './home';

/** Tagged in the shared room, so that its visitors know of her. */
async function person({ owner, palace, neighbour }: Home, fields = {}): Promise<string> {
  const { id } = must(
    await owner.post('/people', { palaceId: palace.id, name: 'Anna', ...fields }),
  );
  must(await owner.post('/memories/tag', { memoryIds: [neighbour.id], personIds: [id] }));
  return id;
}

const friends = async (h: Home) => ({
  fromPersonId: await person(h),
  toPersonId: await person(h),
  kind: 'friend',
});

export const people: Rows = {
  owned: {
    'POST /people': h => ['/people', { palaceId: h.palace.id, name: 'Anna' }],
    'PATCH /people/:id': async h => [`/people/${await person(h)}`, { name: 'Ans' }],
    'DELETE /people/:id': async h => [`/people/${await person(h)}`],
    'GET /people/:id/portrait': async h => [
      `/people/${await person(h, { portraitUploadId: h.uploadId })}/portrait`,
    ],
    'POST /relations': async h => ['/relations', await friends(h)],
    'DELETE /relations/:id': async h => [
      `/relations/${must(await h.owner.post('/relations', await friends(h))).id}`,
    ],
  },
  seen: {
    'GET /people': h => [`/people?palaceId=${h.palace.id}`],
    'GET /people/:id': async h => [`/people/${await person(h)}`],
    'GET /people/:id/memories': async h => [`/people/${await person(h)}/memories`],
    'GET /relations': h => [`/relations?palaceId=${h.palace.id}`],
  },
  hung: {
    'POST /memories/tag': async h => [
      '/memories/tag',
      { memoryIds: [h.memory.id], personIds: [await person(h)] },
    ],
  },
};
