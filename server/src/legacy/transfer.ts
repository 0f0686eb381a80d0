import { randomUUID } from 'node:crypto';

import type { Estate } from '../access/legacy';
import { dropLostUploads } from '../access/lost-uploads';
import { adjustBytes } from '../account/quota';
import { accountFor } from '../account/users';
import { sealRow } from '../infra/sealed-text';
import type { UserRow } from '../infra/tables';
import type { Services } from '../services';
import { ownerAddress, queueLetter } from './letters';
import { bytesInPalace } from './palace-bytes';
import { palaceNameOf } from './views';

/**
 * An heir who has no account gets an empty one, which holds their part for as long as it takes them
 * to sign in. What they were invited to before makes way for that part.
 */
async function receive(
  inside: Services,
  { palace, owner }: Estate,
  email: string,
): Promise<UserRow> {
  const heir = await accountFor(inside, email, owner.locale);
  await inside.db
    .deleteFrom('access')
    .where(eb => eb.and({ palaceId: palace.id, emailHash: heir.emailHash }))
    .execute();
  return heir;
}

async function openEveryRoom(inside: Services, estate: Estate, email: string): Promise<void> {
  const { db, now } = inside;
  const { palace, key } = estate;
  const heir = await receive(inside, estate, email);
  const rooms = await db
    .selectFrom('rooms')
    .select('id')
    .where(eb => eb.and({ palaceId: palace.id, isCorridor: 0 as const }))
    .execute();
  for (const room of rooms) {
    const id = randomUUID();
    await db
      .insertInto('access')
      .values({
        id,
        palaceId: palace.id,
        roomId: room.id,
        emailHash: heir.emailHash,
        userId: heir.id,
        role: 'contributor',
        status: 'accepted',
        expiresAt: now(),
        createdAt: now(),
        sealed: sealRow(key, 'access', id, { email, token: id }),
      })
      .execute();
  }
}

/** The bytes move whether or not they fit: an heir over quota loses nothing, and only can't upload. */
async function changeOwner({ db }: Services, palaceId: string, ownerId: string): Promise<void> {
  const { used, reserved } = await bytesInPalace(db, palaceId);
  await adjustBytes(db, palaceId, { used: -used, reserved: -reserved });
  await db.updateTable('palaces').set({ ownerId }).where('id', '=', palaceId).execute();
  await adjustBytes(db, palaceId, { used, reserved });
}

/** Call it in the transaction that marks the plan transferred, so that it happens whole and once. */
export async function transfer(inside: Services, estate: Estate): Promise<void> {
  const { plan, named, palace, key } = estate;
  const [firstHeir, ...otherHeirs] = named.heirEmails;
  const heir = await receive(inside, estate, firstHeir);
  await changeOwner(inside, palace.id, heir.id);
  await inside.db
    .insertInto('formerOwners')
    .values({ palaceId: palace.id, userId: plan.ownerId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  for (const email of otherHeirs) await openEveryRoom(inside, estate, email);
  await dropLostUploads(inside, { ...palace, ownerId: heir.id });
  const passedAs = palaceNameOf(estate);
  await inside.db
    .updateTable('legacyPlans')
    .set({ sealed: sealRow(key, 'legacyPlans', plan.id, { ...named, passedAs }) })
    .where('id', '=', plan.id)
    .execute();

  // Under the heir's name, so that they are sent even if the former owner's account goes first.
  await queueLetter(inside, estate, 'inherited', firstHeir, heir);
  for (const email of otherHeirs) await queueLetter(inside, estate, 'shared', email, heir);
  if (!named.heirEmails.includes(named.verifierEmail))
    await queueLetter(inside, estate, 'completed', named.verifierEmail, heir);
  await queueLetter(inside, estate, 'passed', ownerAddress(inside, estate));
}
