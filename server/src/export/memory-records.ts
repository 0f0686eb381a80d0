import { mayExportText } from '../access/exporting';
import { isoTime, timeOrNull } from '../infra/clock';
import type { MemoryRow } from '../infra/tables';
import type { Caller } from '../services';
import { roomFolder } from './palace-records';
import type { Destination } from './packing';
import { recordsOf, type Section, type Source } from './sections';

async function folderOf(inside: Caller, source: Source, memory: MemoryRow): Promise<string> {
  const { packing, folder, role } = source;
  if (memory.deletedAt !== null || !memory.roomId) return packing.ownFolder(folder, 'deleted');
  return role === 'owner' ? roomFolder(inside, source, memory.roomId) : folder;
}

async function packFiles(inside: Caller, source: Source, memory: MemoryRow, to: Destination) {
  const { packing } = source;
  const mediaPath = await packing.add(inside, source, memory.fileId, to);
  const voicePath = await packing.add(inside, source, memory.voiceFileId, to);
  const replaced = await inside.db
    .selectFrom('replacedFiles')
    .selectAll()
    .where('memoryId', '=', memory.id)
    .execute();
  const earlierFiles = [];
  for (const { id, kind, deletedAt } of replaced) {
    const folder = packing.ownFolder(source.folder, 'deleted');
    const path = await packing.add(inside, source, id, { ...to, folder });
    if (path) earlierFiles.push({ kind, path, deletedAt: isoTime(deletedAt) });
  }
  return { mediaPath, voicePath, earlierFiles };
}

async function ownersFields({ db }: Caller, memory: MemoryRow): Promise<object> {
  const { id, wingId, roomId, slotIndex, corridorAt } = memory;
  const tags = await db.selectFrom('tags').select('personId').where('memoryId', '=', id).execute();
  const personIds = tags.map(tag => tag.personId);
  return { wingId, roomId, slotIndex, inCorridor: corridorAt !== null, personIds };
}

async function describeMemory(inside: Caller, source: Source, memory: MemoryRow): Promise<object> {
  const { packing, key, role } = source;
  const { id, palaceId, authorId, mediaType, width, height, rotation, displayForm } = memory;
  const known = { id, palaceId, authorId, createdAt: isoTime(memory.createdAt) };
  if (role !== 'owner' && !(await mayExportText(inside, source, memory))) {
    const to = { recordId: id, folder: source.folder, title: '' };
    return { ...known, ...(await packFiles(inside, source, memory, to)) };
  }
  const text = packing.open(key, 'memories', memory);
  const folder = await folderOf(inside, source, memory);
  const to = { recordId: id, folder, title: text.title ?? '', before: text.dateValue };
  return {
    ...known,
    ...text,
    mediaType,
    width,
    height,
    rotation,
    displayForm,
    ...(role === 'owner' && (await ownersFields(inside, memory))),
    ...(await packFiles(inside, source, memory, to)),
    deletedAt: timeOrNull(memory.deletedAt),
  };
}

/** All of an own palace's, and elsewhere those that the caller added. */
export const memories: Section = (caller, source) => {
  const ids = caller.db
    .selectFrom('memories')
    .select('id')
    .where('palaceId', '=', source.palace.id)
    .$if(source.role !== 'owner', query => query.where('authorId', '=', caller.user.id))
    .orderBy('createdAt');
  return recordsOf(caller, ids.execute(), async (inside, id) => {
    const query = inside.db.selectFrom('memories').selectAll().where('id', '=', id);
    const memory = await query.executeTakeFirst();
    if (!memory) return undefined;
    source.packing.memoryCount++;
    return describeMemory(inside, source, memory);
  });
};
