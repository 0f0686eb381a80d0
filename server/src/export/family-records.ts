import { isoTime, timeOrNull } from '../infra/clock';
import type { Db } from '../infra/database';
import type { InterviewRow } from '../infra/tables';
import type { Caller } from '../services';
import { recordsOf, type Section, type Source } from './sections';

const idsIn = (db: Db, table: 'people' | 'interviews', { palace }: Source) =>
  db
    .selectFrom(table)
    .select('id')
    .where('palaceId', '=', palace.id)
    .orderBy('createdAt')
    .execute();

export const people: Section = (caller, source) =>
  recordsOf(caller, idsIn(caller.db, 'people', source), async (inside, id) => {
    const { packing, key } = source;
    const query = inside.db.selectFrom('people').selectAll().where('id', '=', id);
    const person = await query.executeTakeFirst();
    if (!person) return undefined;
    const text = packing.open(key, 'people', person);
    const portraitPath = await packing.add(inside, source, person.portraitFileId, {
      recordId: id,
      folder: packing.ownFolder(source.folder, 'portraits'),
      title: text.name ?? '',
    });
    return { id, palaceId: person.palaceId, ...text, portraitPath };
  });

export const relations: Section = async function* ({ db }, { palace }) {
  yield* await db
    .selectFrom('relations')
    .select(['id', 'palaceId', 'fromPersonId', 'toPersonId', 'kind'])
    .where('palaceId', '=', palace.id)
    .orderBy('createdAt')
    .execute();
};

async function describeInterview(inside: Caller, source: Source, interview: InterviewRow) {
  const { packing, key } = source;
  const { id, palaceId, personId, topic, memoryId } = interview;
  const { personName = '' } = packing.open(key, 'interviews', interview);
  const createdAt = isoTime(interview.createdAt);
  const parent = packing.ownFolder(source.folder, 'interviews');
  const folder = packing.folder(parent, id, `${createdAt.slice(0, 10)} ${personName}`);
  const [rows, takes] = await Promise.all([
    inside.db
      .selectFrom('answers')
      .selectAll()
      .where('interviewId', '=', id)
      .orderBy('position')
      .execute(),
    inside.db.selectFrom('takes').selectAll().where('interviewId', '=', id).execute(),
  ]);

  const answers = [];
  for (const [index, row] of rows.entries()) {
    const text = packing.open(key, 'answers', row);
    const before = String(index + 1).padStart(2, '0');
    const to = { recordId: id, folder, title: text.question ?? '', before };
    const own = takes.filter(take => take.position === row.position);
    const played = own.find(take => take.replacedAt === null);
    const voicePath = await packing.add(inside, source, played?.id ?? null, to);
    const earlierFiles = [];
    for (const take of own.filter(each => each !== played)) {
      const deleted = packing.ownFolder(source.folder, 'deleted');
      const path = await packing.add(inside, source, take.id, { ...to, folder: deleted });
      if (path) earlierFiles.push({ kind: 'voice', path, deletedAt: timeOrNull(take.replacedAt) });
    }
    answers.push({ ...text, voicePath, earlierFiles });
  }
  const deletedAt = timeOrNull(interview.deletedAt);
  return { id, palaceId, personId, personName, topic, memoryId, answers, createdAt, deletedAt };
}

export const interviews: Section = (caller, source) =>
  recordsOf(caller, idsIn(caller.db, 'interviews', source), async (inside, id) => {
    const query = inside.db.selectFrom('interviews').selectAll().where('id', '=', id);
    const interview = await query.executeTakeFirst();
    return interview && describeInterview(inside, source, interview);
  });
