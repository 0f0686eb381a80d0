import { type client, must } from './client';
import { voice } from './recordings';

interface Household {
  owner: ReturnType<typeof client>;
  palace: { id: string };
  room: { id: string };
}

export const answerSound = voice();

/** A new person's interview about childhood, and its owner's ways to go on with it. */
export async function interviewIn({ owner, palace, room }: Household, fields = {}) {
  const person = must(await owner.post('/people', { palaceId: palace.id, name: 'Oma', ...fields }));
  const { id } = must(await owner.post('/interviews', { personId: person.id, topic: 'childhood' }));
  const path = `/interviews/${id}`;
  const answer = (position: number, given: object = {}) =>
    owner.send('PUT', `${path}/answers/${position}`, { question: `Why ${position}?`, ...given });
  return {
    id,
    person,
    path,
    answer,
    /** Gives the recording's id. */
    async record(position: number, given = {}) {
      const voiceUploadId = await owner.upload(palace.id, await answerSound, 'answer', 'voice');
      must(await answer(position, { voiceUploadId, ...given }));
      return voiceUploadId;
    },
    finish: (edited = {}) =>
      owner.post(`${path}/finish`, { roomId: room.id, title: 'Oma’s childhood', ...edited }),
  };
}

export const becomeKeeper = async ({ owner }: Household) =>
  must(await owner.post('/billing/receipts', { store: 'local', plan: 'keeper' }));
