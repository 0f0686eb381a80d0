import { SEARCH_MAX_CHARS, SEARCH_MAX_RESULTS, searchTerms } from '@palace/domain';
import { expect, test } from 'vitest';

import { excerptOf } from '../src/arranging/matching';
import { must } from './client';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const { owner, room } = await newOwner(server);
const search = async (query, user = owner) => must(await user.post('/memories/search', { query }));
const titles = async (...args: Parameters<typeof search>) =>
  (await search(...args)).memories.map(each => each.title);

for (const [title, dateValue, story = ''] of [
  ['Café Müller', '1962-07-14'],
  ['Picnic', '1950', 'After the wedding, Zoë’s brother drove us to the café.'],
  ['Wedding', '1962'],
  ['Große Straße', null],
  ['Søren in Łódź', '1988-12'],
  ['Sœur Marie-Thérèse', null],
  ['Бабушка', null],
  ['奶奶的生日', null],
])
  await owner.hang(room, { title, dateValue, story });

test('refuses an over-long query, and finds nothing deleted or of others', async () => {
  const query = 'a'.repeat(SEARCH_MAX_CHARS + 1);
  expect(outcome(await owner.post('/memories/search', { query }))).toBe('400 invalid_input');
  const other = await newOwner(server);
  const { id } = await other.owner.hang(other.room, { title: 'Wedding cake' });
  expect(await titles('wedding', other.owner)).toEqual(['Wedding cake']);
  must(await other.owner.delete(`/memories/${id}`));
  expect(await search('wedding', other.owner)).toEqual({ total: 0, memories: [] });
});

test.each([
  ['CAFE', ['Café Müller', 'Picnic']],
  ['mu\u0308ller', ['Café Müller']],
  ['wedding', ['Wedding', 'Picnic']],
  [' 1962,  Wedding ', ['Wedding']],
  ['1962', ['Wedding', 'Café Müller']],
  ["zoe's", ['Picnic']],
  ['strasse', ['Große Straße']],
  ['soren lodz', ['Søren in Łódź']],
  ['soeur marie therese', ['Sœur Marie-Thérèse']],
  ['БАБУШКА', ['Бабушка']],
  ['生日', ['奶奶的生日']],
  ['wedding 1988', []],
  ['.*%_', []],
  ['', []],
])('%j finds %j', async (query, expected) => {
  expect(await titles(query)).toEqual(expected);
});

test('shows the part of the story that matched, as it was written', async () => {
  expect((await search('CAFE picnic')).memories).toMatchObject([
    { roomId: room.id, excerpt: '… brother drove us to the café.' },
  ]);
  expect(excerptOf(searchTerms('lang'), `Lang${'e'.repeat(5000)}`)).toMatch(/^Lange{236} …$/);
});

test('counts all that match across rooms, and gives the earliest', async () => {
  const large = await newOwner(server);
  const second = must(await large.owner.post('/rooms', { wingId: large.wing.id, title: 'More' }));
  for (let n = SEARCH_MAX_RESULTS; n >= 0; n--)
    await large.owner.hang(n % 2 ? second : large.room, {
      title: 'Scan',
      dateValue: String(1900 + n),
    });
  const { total, memories } = await search('scan', large.owner);
  expect(total).toBe(SEARCH_MAX_RESULTS + 1);
  expect(memories.map(each => Number(each.dateValue))).toEqual(
    Array.from({ length: SEARCH_MAX_RESULTS }, (_, n) => 1900 + n),
  );
});

test('sees an edit, a move and a deletion straight after an earlier search', async () => {
  const home = await newOwner(server);
  const attic = must(await home.owner.post('/rooms', { wingId: home.wing.id, title: 'Attic' }));
  const { id } = await home.owner.hang(home.room, { title: 'Farm' });
  expect(await titles('farm', home.owner)).toEqual(['Farm']);
  must(await home.owner.patch(`/memories/${id}`, { version: 1, title: 'Barn' }));
  expect(await titles('farm', home.owner)).toEqual([]);
  must(await home.owner.post('/memories/move', { memoryIds: [id], roomId: attic.id }));
  expect((await search('barn', home.owner)).memories).toMatchObject([{ roomId: attic.id }]);
  must(await home.owner.delete(`/memories/${id}`));
  expect(await titles('barn', home.owner)).toEqual([]);
});
