import { randomUUID } from 'node:crypto';

import { EXPORT_VALID_DAYS, type ExportJob } from '@palace/domain';

import { found } from '../access/permit';
import { DAY_MS, isoTime } from '../infra/clock';
import { cancelJob, queueJob } from '../infra/jobs';
import type { ExportJobRow } from '../infra/tables';
import { type Caller, type Services, transact } from '../services';

export const VALID_MS = EXPORT_VALID_DAYS * DAY_MS;

export function showExport({ addresses }: Services, row: ExportJobRow): ExportJob {
  const { id, userId, status, bytes, memoryCount, damagedCount } = row;
  return {
    id,
    userId,
    status,
    archivePath: status === 'ready' ? `/export-jobs/${id}/archive` : null,
    link: `${addresses.outermost}/app/export?job=${id}`,
    expiresAt: isoTime(row.expiresAt),
    bytes,
    memoryCount,
    damagedCount,
  };
}

/** A user has one at most. */
export const currentExport = ({ db, user, now }: Caller): Promise<ExportJobRow | undefined> =>
  db
    .selectFrom('exportJobs')
    .selectAll()
    .where('userId', '=', user.id)
    .where('expiresAt', '>', now())
    .executeTakeFirst();

/** Someone else's and an expired one are answered for like one that never was. */
export async function ownExport(caller: Caller, id: string): Promise<ExportJobRow> {
  const row = await currentExport(caller);
  return found(row?.id === id && row, 'export, or it has expired');
}

/** Asking again checks the files anew and keeps the id, so a link that was shared goes on working. */
export function requestExport(caller: Caller): Promise<ExportJobRow> {
  return transact(caller, async inside => {
    const { db, user, now } = inside;
    const current = await currentExport(inside);
    if (current?.status === 'queued') return current;
    const row: ExportJobRow = {
      id: current?.id ?? randomUUID(),
      userId: user.id,
      status: 'queued',
      bytes: 0,
      memoryCount: 0,
      damagedCount: 0,
      damagedIds: '[]',
      expiresAt: now() + VALID_MS,
    };
    await db.deleteFrom('exportJobs').where('userId', '=', user.id).execute();
    await db.insertInto('exportJobs').values(row).execute();
    // The last run may not have been struck off yet, and would take this one with it.
    await cancelJob(db, 'make-export', row.id);
    await queueJob(db, 'make-export', row.id, now());
    await queueJob(db, 'expire-export', row.id, row.expiresAt);
    return row;
  });
}

export async function expireExport({ db, now }: Services, id: string): Promise<number | void> {
  await db.deleteFrom('exportJobs').where('id', '=', id).where('expiresAt', '<=', now()).execute();
  const renewed = db.selectFrom('exportJobs').select('expiresAt').where('id', '=', id);
  return (await renewed.executeTakeFirst())?.expiresAt;
}
