import { randomUUID } from 'node:crypto';

import { confirmsDeletion, type DeletionInput } from '@palace/domain';

import { showUser } from '../account/users';
import type { Db } from '../infra/database';
import { cancelJobsAbout, queueJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { UserRow } from '../infra/tables';
import { dropLegacyPlans } from '../legacy/dropping';
import { type Caller, transact } from '../services';
import { namedPalaces, palacesOwnedBy } from './holdings';

/** Every way in: the user's own, and other people's into the user's palaces. */
async function endAccess(db: Db, { id, emailHash }: UserRow): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', id).execute();
  await db.deleteFrom('passkeys').where('userId', '=', id).execute();
  await db.deleteFrom('signIns').where('emailHash', '=', emailHash).execute();
  await db.deleteFrom('access').where('emailHash', '=', emailHash).execute();
  await db.deleteFrom('access').where('palaceId', 'in', palacesOwnedBy(db, id)).execute();
}

/** At once, so that one that is being made sends no mail. */
async function dropExport(db: Db, userId: string): Promise<void> {
  const dropped = await db
    .deleteFrom('exportJobs')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  await cancelJobsAbout(
    db,
    dropped.map(({ id }) => id),
  );
}

async function dropMail(db: Db, { id, emailHash }: UserRow): Promise<void> {
  const mails = db
    .selectFrom('outbox')
    .select('id')
    .where(eb => eb.or({ userId: id, emailHash }));
  await db.deleteFrom('jobs').where('subject', 'in', mails).execute();
  await db.deleteFrom('outbox').where('id', 'in', mails).execute();
  // These still count towards their sender's limit.
  await db
    .updateTable('sentInvites')
    .set({ mailedToHash: null })
    .where('mailedToHash', '=', emailHash)
    .execute();
}

/**
 * Ends all access and frees the address. Whatever is found by the address goes here, since a new
 * account may have it a moment later. The rest is left to the job.
 */
export function closeAccount(
  caller: Caller,
  { confirm, leaveToFamily }: DeletionInput,
): Promise<void> {
  return transact(caller, async inside => {
    const { db, keyring, user, now } = inside;
    // Matching the address makes the second of two requests find nothing.
    const blanked = await db
      .updateTable('users')
      .set({
        emailHash: `erased:${user.id}`,
        sealed: sealRow(keyring.serverKey, 'users', user.id, { email: '', displayName: '' }),
      })
      .where(eb => eb.and({ id: user.id, emailHash: user.emailHash }))
      .executeTakeFirstOrThrow();
    if (!blanked.numUpdatedRows) return;

    const names = (await namedPalaces(inside)).map(({ name }) => name);
    if (!confirmsDeletion([confirm].flat(), names.length ? names : [showUser(inside, user).email]))
      throw new Refusal(
        'invalid_input',
        'Nothing was deleted. Confirm with the name of each palace that you own, or with your address if you own none.',
      );

    await endAccess(db, user);
    await dropMail(db, user);
    await dropExport(db, user.id);
    await dropLegacyPlans(inside, user.id);
    const id = randomUUID();
    await db
      .insertInto('erasures')
      .values({ id, userId: user.id, leavesMemories: leaveToFamily ? 1 : 0 })
      .execute();
    await queueJob(db, 'erase-account', id, now());
  });
}
