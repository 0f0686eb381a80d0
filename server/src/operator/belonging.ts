import type { Db } from '../infra/database';
import { openRow, type Sealed } from '../infra/sealed-text';
import type { FileRow } from '../infra/tables';
import { findFile } from '../media/files';

/** Names are quoted as JSON, so that none can steer the operator's terminal. */
export function quoted<Text>(
  key: Buffer,
  table: string,
  row: { id: string; sealed: Sealed<Text> | null } | undefined,
  field: keyof Text,
): string {
  try {
    const text = openRow<Text>(key, table, { id: row!.id, sealed: row!.sealed! })[field];
    return JSON.stringify(text).replace(/\p{Cc}/gu, '');
  } catch {
    return '(its name can’t be read)';
  }
}

async function memoryOf(db: Db, key: Buffer, id: string): Promise<string | undefined> {
  const replacedIn = db.selectFrom('replacedFiles').select('memoryId').where('id', '=', id);
  const memory = await db
    .selectFrom('memories')
    .selectAll()
    .where(eb => eb('fileId', '=', id).or('voiceFileId', '=', id).or('id', 'in', replacedIn))
    .executeTakeFirst();
  if (!memory) return undefined;
  const role = { [memory.fileId]: memory.mediaType, [`${memory.voiceFileId}`]: 'voice note' }[id];
  const state = memory.deletedAt === null ? 'memory' : 'deleted memory';
  const title = quoted(key, 'memories', memory, 'title');
  return `the ${role ?? 'earlier file'} of the ${state} ${title} (${memory.id})`;
}

async function portraitOf(db: Db, key: Buffer, id: string): Promise<string | undefined> {
  const replacedFor = db.selectFrom('replacedPortraits').select('personId').where('id', '=', id);
  const person = await db
    .selectFrom('people')
    .selectAll()
    .where(eb => eb('portraitFileId', '=', id).or('id', 'in', replacedFor))
    .executeTakeFirst();
  if (!person) return undefined;
  const role = person.portraitFileId === id ? 'portrait' : 'earlier portrait';
  return `the ${role} of ${quoted(key, 'people', person, 'name')} (${person.id})`;
}

async function answerOf(db: Db, key: Buffer, id: string): Promise<string | undefined> {
  const interview = await db
    .selectFrom('takes')
    .innerJoin('interviews', 'interviews.id', 'interviewId')
    .select(['interviews.id', 'sealed', 'position'])
    .where('takes.id', '=', id)
    .executeTakeFirst();
  if (!interview) return undefined;
  const name = quoted(key, 'interviews', interview, 'personName');
  return `answer ${interview.position + 1} in the interview with ${name} (${interview.id})`;
}

/** Says which file this is, in words that its family would know it by. */
export async function describeFile(db: Db, key: Buffer, file: FileRow): Promise<string> {
  const { originalId, palaceId, size } = file;
  const whose =
    (await memoryOf(db, key, originalId)) ??
    (await portraitOf(db, key, originalId)) ??
    (await answerOf(db, key, originalId)) ??
    'an upload that is in no memory yet';
  const palace = await db
    .selectFrom('palaces')
    .selectAll()
    .where('id', '=', palaceId)
    .executeTakeFirst();
  const sentAs = quoted(key, 'files', await findFile(db, originalId, 'original'), 'fileName');
  const which = size === 'original' ? 'the original' : `the ${size} copy`;
  return `${which} of ${sentAs}, ${whose}, in the palace ${quoted(key, 'palaces', palace, 'name')}`;
}
