import { open } from 'node:fs/promises';

import type { Config } from '../infra/config';
import type { Db } from '../infra/database';
import { Outage } from '../infra/refusal';
import type { Stores } from '../infra/stores';
import type { FileRow } from '../infra/tables';
import { bytesInPalace } from '../legacy/palace-bytes';
import { openParts } from '../media/files';
import { openBackup } from './backup-reader';
import { describeFile, quoted } from './belonging';
import { type Outcome, withExistingStores } from './existing';
import { inWords, Progress } from './progress';
import { inSnapshot, pagesOf, storedBytes } from './tables';

type Report = (problem: string) => void;

/** One query, so that an upload's parts and its count of bytes are of the same moment. */
const partsOf = (db: Db, id: string) =>
  db
    .selectFrom('files')
    .innerJoin('palaces', 'palaces.id', 'palaceId')
    .leftJoin('uploads', 'uploads.id', 'files.id')
    .leftJoin('fileParts', 'fileId', 'files.id')
    .select(['wrappedKey', 'receivedBytes', 'start', 'fileParts.bytes', 'blobName'])
    .where('files.id', '=', id)
    .execute();

/** Opening a file checks the seal of every byte. One that has been erased meanwhile is no problem. */
async function problemWith(
  { db, blobs, keyring }: Stores,
  file: FileRow,
  progress: Progress,
): Promise<string | undefined> {
  const rows = await partsOf(db, file.id);
  if (!rows.length) return undefined;
  const [{ wrappedKey, receivedBytes }] = rows;
  const key = keyring.palaceKey({ id: file.palaceId, wrappedKey });
  const parts = rows.flatMap(({ start, bytes, blobName }) =>
    blobName ? [{ fileId: file.id, start: start!, bytes: bytes!, blobName }] : [],
  );
  try {
    const whole = { start: 0, end: receivedBytes ?? file.bytes };
    for await (const plain of openParts(blobs, key, parts).stream(whole))
      progress.add(plain.length);
    return undefined;
  } catch (error) {
    if (error instanceof Outage) throw error;
    if (!(await partsOf(db, file.id)).length) return undefined;
    const { code, syscall } = error as NodeJS.ErrnoException;
    const state = code === 'ENOENT' ? 'Missing' : syscall ? `Unreadable (${code})` : 'Altered';
    const names = parts.map(({ blobName }) => blobName).join(', ');
    return `${state}: ${await describeFile(db, key, file)}. Stored as ${names}`;
  }
}

async function checkFiles(stores: Stores, report: Report): Promise<number> {
  const progress = new Progress('Verifying', await storedBytes(stores.db));
  let count = 0;
  for await (const files of pagesOf(stores.db, 'files')) {
    for (const file of files) {
      const problem = await problemWith(stores, file, progress);
      if (problem) report(problem);
    }
    count += files.length;
  }
  progress.finish();
  return count;
}

async function checkQuotas(db: Db, serverKey: Buffer, report: Report): Promise<void> {
  for await (const users of pagesOf(db, 'users')) {
    for (const user of users) {
      // An account that is being erased is not kept in step.
      if (user.emailHash.startsWith('erased:')) continue;
      const held = { used: 0, reserved: 0 };
      const palaces = db.selectFrom('palaces').select('id').where('ownerId', '=', user.id);
      for (const { id } of await palaces.execute()) {
        const { used, reserved } = await bytesInPalace(db, id);
        held.used += used;
        held.reserved += reserved;
      }
      if (held.used === user.usedBytes && held.reserved === user.reservedBytes) continue;
      report(
        `Wrong quota: ${quoted(serverKey, 'users', user, 'email')} is charged ${
          user.usedBytes
        } bytes ` +
          `and ${user.reservedBytes} for uploads, but holds ${held.used} and ${held.reserved}`,
      );
    }
  }
}

export const verifyStores = (config: Config, say: Report): Promise<Outcome> =>
  withExistingStores(config, async stores => {
    let problems = 0;
    const report: Report = problem => {
      problems++;
      say(problem);
    };
    const files = inWords(await checkFiles(stores, report), 'file');
    await inSnapshot(stores.db, db => checkQuotas(db, stores.keyring.serverKey, report));
    const verdict = problems ? `Found ${inWords(problems, 'problem')}` : 'All is well';
    return { text: `Checked ${files} and every quota. ${verdict}.`, isTroubled: problems > 0 };
  });

export async function verifyBackup(path: string): Promise<Outcome> {
  const file = await open(path);
  try {
    const { header, records } = await openBackup(file);
    let damaged = 0;
    for await (const record of records('Verifying')) if (!record) damaged++;
    const verdict = damaged
      ? `has ${inWords(damaged, 'damaged piece')}. Make a new one`
      : 'is as it was written, and the passphrase opens it';
    return { text: `The backup of ${header.createdAt} ${verdict}.`, isTroubled: damaged > 0 };
  } finally {
    await file.close();
  }
}
