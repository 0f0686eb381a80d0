import { randomUUID } from 'node:crypto';

import type { Person, PersonChanges, PersonInput } from '@palace/domain';

import { permitPalace, permitPerson } from '../access/permit';
import { demandBinFits } from '../arranging/bin-size';
import { lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { PersonRow, PersonText } from '../infra/tables';
import { abandonUpload } from '../media/uploads';
import { type Attachment, keepAttachment, prepareAttachment } from '../memories/attachments';
import { type Caller, transact } from '../services';
import { erasePortraits, swapPortrait } from './portraits';
import { insertPerson } from './tags';
import { showPerson } from './views';

/** Undefined leaves the portrait as it is, and null removes it. */
type Portrait = Attachment | null | undefined;

async function preparePortrait(
  caller: Caller,
  { palaceId, portraitFileId }: Pick<PersonRow, 'palaceId' | 'portraitFileId'>,
  uploadId: string | null | undefined,
): Promise<Portrait> {
  // The same upload again is a request whose reply was lost.
  if (uploadId === portraitFileId) return undefined;
  if (typeof uploadId !== 'string') return uploadId;
  const portrait = await prepareAttachment(caller, palaceId, uploadId, 'media');
  if (!portrait.recording) return portrait;
  await abandonUpload(caller, uploadId);
  throw new Refusal('portrait_not_photo', 'A portrait is a photo, not a video.');
}

async function applyChanges(
  inside: Caller,
  id: string,
  changes: Partial<PersonText>,
  portrait: Portrait,
): Promise<Person> {
  const permit = await permitPerson(inside, id, 'keepTree');
  const { person, key } = permit;
  const text = { ...openRow(key, 'people', person), ...changes };
  if (text.birthYear && text.deathYear && text.deathYear < text.birthYear)
    throw new Refusal('years_reversed', 'The year of death is before the year of birth.');
  if (portrait) await keepAttachment(inside, portrait);
  await inside.db
    .updateTable('people')
    .set({ sealed: sealRow(key, 'people', id, text) })
    .where('id', '=', id)
    .execute();
  if (portrait !== undefined && (await swapPortrait(inside, person, portrait && portrait.upload)))
    await demandBinFits(inside.db, permit);
  return showPerson(inside, id);
}

export async function changePerson(
  caller: Caller,
  id: string,
  { portraitUploadId, ...changes }: PersonChanges,
): Promise<Person> {
  const { person } = await permitPerson(caller, id, 'keepTree');
  const portrait = await preparePortrait(caller, person, portraitUploadId);
  return transact(caller, async inside => {
    await lockPalace(inside.db, person.palaceId);
    return applyChanges(inside, id, changes, portrait);
  });
}

/** Repeatable: the same `id` gives the same person. Two people may share a name. */
export async function addPerson(
  caller: Caller,
  { id = randomUUID(), palaceId, portraitUploadId, ...text }: PersonInput,
): Promise<Person> {
  const permit = await permitPalace(caller, palaceId, 'keepTree');
  const find = ({ db }: Caller) =>
    db.selectFrom('people').select('palaceId').where('id', '=', id).executeTakeFirst();
  const earlier = await find(caller);
  if (earlier?.palaceId === palaceId)
    return changePerson(caller, id, { ...text, portraitUploadId });
  if (earlier) throw new Refusal('not_allowed', 'A person stays in their own palace.');

  const blank = { palaceId, portraitFileId: null };
  const portrait = await preparePortrait(caller, blank, portraitUploadId);
  return transact(caller, async inside => {
    await lockPalace(inside.db, palaceId);
    if (!(await find(inside)))
      await insertPerson(inside, permit, id, { name: text.name, birthYear: null, deathYear: null });
    return applyChanges(inside, id, text, portrait);
  });
}

/** Their tags, relations and portrait go with them. Every memory stays. */
export function removePerson(caller: Caller, id: string): Promise<void> {
  return transact(caller, async inside => {
    await lockPalace(inside.db, (await permitPerson(inside, id, 'keepTree')).palace.id);
    const { person } = await permitPerson(inside, id, 'keepTree');
    await erasePortraits(inside, person);
    await inside.db.deleteFrom('people').where('id', '=', id).execute();
  });
}
