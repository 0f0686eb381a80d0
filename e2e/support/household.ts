import type { Locale } from '@palace/domain';

import { GUEST } from './family';
import type { Owner } from './fixtures';
import { markedPhoto, TALL, WIDE } from './pixels';
import { interviewIn, loadQuestions, must } from './project';

/** All that the family types. None of it is English, so that it hides nothing that is. */
export const TYPED = {
  palace: 'Familie Vermeulen',
  otherPalace: 'Huis Lindqvist',
  title: 'Zomer aan zee',
  otherTitle: 'De bruiloft',
  deletedTitle: 'Op de fiets',
  story: 'Elke zomer gingen we met de trein naar zee. Opa droeg de mand, en Anna de vlieger.',
  owner: 'Rosa',
  guest: 'Ben',
  mother: 'Anna Vermeulen',
  father: 'Willem',
  friend: 'Ingrid',
  invited: 'carla@example.org',
  newcomer: 'daan@example.org',
};

/** Rosa's palace with one of everything, and Ben's, for which she is the verifier. */
export async function furnish(owner: Owner, ben: Owner, locale: Locale) {
  const home = await owner.createPalace(TYPED.palace);
  const { palace, room } = home;
  const palaceId = palace.id;
  must(await owner.post('/wings', { palaceId, theme: 'passions' }));

  const years = { birthYear: 1931, deathYear: 2019 };
  const interview = await interviewIn({ owner, ...home }, { name: TYPED.mother, ...years });
  const [{ id: questionId, text: question }] = (await loadQuestions(locale)).childhood;
  await interview.record(0, { questionId, question, note: TYPED.story });
  const { person } = interview;
  for (const [name, kind] of [
    [TYPED.father, 'partner'],
    [TYPED.owner, 'parent'],
    [TYPED.friend, 'friend'],
  ]) {
    const { id: toPersonId } = must(await owner.post('/people', { palaceId, name }));
    must(await owner.post('/relations', { fromPersonId: person.id, toPersonId, kind }));
  }

  const memory = await owner.hang(room, {
    file: await markedPhoto(WIDE),
    title: TYPED.title,
    story: TYPED.story,
    dateValue: '1962-07-14',
    personIds: [person.id],
    inCorridor: true,
  });
  await owner.hang(room, { file: await markedPhoto(TALL), title: TYPED.otherTitle });
  const deleted = await owner.hang(room, { title: TYPED.deletedTitle });
  must(await owner.delete(`/memories/${deleted.id}`));

  must(await ben.patch('/me', { displayName: TYPED.guest, locale }));
  const invite = async (email: string, role: string) =>
    must(await owner.post('/access', { roomId: room.id, email, role }));
  must(await ben.post(`/invites/${(await invite(GUEST, 'contributor')).token}/accept`));
  await invite(TYPED.invited, 'viewer');

  const plan = async (planner: Owner, id: string, verifierEmail: string) => {
    const people = { verifierEmail, heirEmails: [TYPED.invited, TYPED.newcomer] };
    return must(await planner.send('PUT', `/palaces/${id}/legacy-plan`, people));
  };
  await plan(owner, palaceId, GUEST);
  const bens = await ben.createPalace(TYPED.otherPalace, 'travels');
  const bensPlan = await plan(ben, bens.palace.id, owner.user.email);
  must(await owner.post('/export-jobs'));

  return {
    ...home,
    memory,
    person,
    interview,
    question,
    bensPlan,
    /** Not at once, since an invitation opens by itself. */
    inviteRosa: async () =>
      must(
        await ben.post('/access', {
          roomId: bens.room.id,
          email: owner.user.email,
          role: 'viewer',
        }),
      ),
  };
}
