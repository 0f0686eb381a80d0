import { createHash } from 'node:crypto';

import { exportMail } from '@palace/locales/mail';

import { showUser } from '../account/users';
import type { JobHandlers } from '../infra/jobs';
import { paced } from '../infra/pacing';
import { Outage } from '../infra/refusal';
import type { ExportJobRow } from '../infra/tables';
import { queueMail } from '../mail/outbox';
import { findFile } from '../media/files';
import { type Caller, type Services, transact } from '../services';
import { type Archive, contentOf, withArchive } from './archive';
import { expireExport, showExport, VALID_MS } from './export-jobs';
import type { PackedFile } from './packing';

type Findings = Pick<ExportJobRow, 'status'> & Partial<ExportJobRow>;

async function isDamaged(
  caller: Caller,
  file: PackedFile,
  stopping: AbortSignal,
): Promise<boolean> {
  try {
    const hash = createHash('sha256');
    for await (const chunk of paced(contentOf(caller, file))) {
      stopping.throwIfAborted();
      hash.update(chunk);
    }
    if (file.sha256 && hash.digest('hex') !== file.sha256)
      throw new Error('Its checksum has changed');
    return false;
  } catch (error) {
    stopping.throwIfAborted();
    if (error instanceof Outage) throw error;
    const wasErased = !(await findFile(caller.db, file.id, 'original'));
    if (!wasErased) caller.terminal.fault(`file ${file.id}`, error);
    return !wasErased;
  }
}

/** Reads every file once, since a download that has announced its length can no longer leave one out. */
async function inspect(
  caller: Caller,
  { packing, bytes }: Archive,
  stopping: AbortSignal,
): Promise<Findings> {
  const damaged: PackedFile[] = [];
  for (const file of packing.files) if (await isDamaged(caller, file, stopping)) damaged.push(file);
  return {
    status: 'ready',
    bytes: damaged.reduce((rest, file) => rest - file.bytes, bytes),
    memoryCount: packing.memoryCount,
    damagedCount: packing.losses.size + damaged.length,
    damagedIds: JSON.stringify(damaged.map(file => file.id)),
  };
}

function finish(caller: Caller, id: string, findings: Findings): Promise<void> {
  return transact(caller, async inside => {
    const { db, user, now } = inside;
    const row = await db
      .updateTable('exportJobs')
      .set({ ...findings, expiresAt: now() + VALID_MS })
      .where(eb => eb.and({ id, status: 'queued' }))
      .returningAll()
      .executeTakeFirst();
    if (!row) return;
    await queueMail(inside, {
      to: showUser(inside, user).email,
      from: user,
      write: locale => exportMail(locale, showExport(inside, row)),
    });
  });
}

async function makeExport(
  services: Services,
  id: string,
  stopping: AbortSignal,
): Promise<number | void> {
  const user = await services.db
    .selectFrom('exportJobs')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .where('exportJobs.id', '=', id)
    .where('exportJobs.status', '=', 'queued')
    .executeTakeFirst();
  if (!user) return undefined;
  const caller = { ...services, user };
  try {
    const findings = await withArchive(caller, [], archive => inspect(caller, archive, stopping));
    return await finish(caller, id, findings);
  } catch (error) {
    if (stopping.aborted) return services.now();
    if (error instanceof Outage) throw error;
    services.terminal.fault('job make-export', error);
    return finish(caller, id, { status: 'failed' });
  }
}

export const exportJobs = (services: Services): JobHandlers => ({
  'make-export': (id, stopping) => makeExport(services, id, stopping),
  'expire-export': id => expireExport(services, id),
});
