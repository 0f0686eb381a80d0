import { isoTime, timeOrNull } from '../infra/clock';
import type { Caller } from '../services';
import type { Section, Source } from './sections';

export async function roomFolder(
  { db }: Caller,
  { packing, key, folder }: Source,
  id: string,
): Promise<string> {
  const { wingId, wing, room } = await db
    .selectFrom('rooms')
    .innerJoin('wings', 'wings.id', 'wingId')
    .select(['wingId', 'wings.sealed as wing', 'rooms.sealed as room'])
    .where('rooms.id', '=', id)
    .executeTakeFirstOrThrow();
  const wingTitle = packing.open(key, 'wings', { id: wingId, sealed: wing }).title;
  const roomTitle = packing.open(key, 'rooms', { id, sealed: room }).title;
  return packing.folder(packing.folder(folder, wingId, wingTitle), id, roomTitle);
}

export const palaces: Section = (_, { palace, name, role }) => [
  { id: palace.id, name, role, ...(role === 'owner' && { createdAt: isoTime(palace.createdAt) }) },
];

export const wings: Section = async function* ({ db }, { palace, packing, key }) {
  const query = db.selectFrom('wings').selectAll().where('palaceId', '=', palace.id);
  for (const wing of await query.orderBy('position').execute()) {
    const { id, palaceId, theme, position } = wing;
    yield { id, palaceId, ...packing.open(key, 'wings', wing), theme, position };
  }
};

export const rooms: Section = async function* ({ db }, { palace, packing, key }) {
  const query = db.selectFrom('rooms').selectAll().where('palaceId', '=', palace.id);
  for (const room of await query.orderBy('wingId').orderBy('position').execute()) {
    const { id, palaceId, wingId, position } = room;
    const text = packing.open(key, 'rooms', room);
    yield { id, palaceId, wingId, ...text, isCorridor: !!room.isCorridor, position };
  }
};

/** Without an invitation's secret, since the archive may be passed on. */
export const visitors: Section = async function* ({ db, keyring }, { palace, packing, key }) {
  const rows = await db
    .selectFrom('access')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('access')
    .select('users.sealed as user')
    .where('palaceId', '=', palace.id)
    .orderBy('access.createdAt')
    .execute();
  for (const row of rows) {
    const { id, palaceId, roomId, userId, user, role, status } = row;
    const { email = null } = packing.open(key, 'access', row);
    const { displayName = '' } =
      userId && user ? packing.open(keyring.serverKey, 'users', { id: userId, sealed: user }) : {};
    const createdAt = isoTime(row.createdAt);
    yield { id, palaceId, roomId, userId, email, displayName, role, status, createdAt };
  }
};

/** Not the plans of earlier owners. */
export const legacyPlans: Section = async function* ({ db, user }, { palace, packing, key }) {
  const plans = await db
    .selectFrom('legacyPlans')
    .selectAll()
    .where(eb => eb.and({ palaceId: palace.id, ownerId: user.id }))
    .execute();
  for (const plan of plans) {
    const { id, palaceId, status, confirmedAt, disputeEndsAt } = plan;
    const { verifierEmail, heirEmails } = packing.open(key, 'legacyPlans', plan);
    const times = {
      confirmedAt: timeOrNull(confirmedAt),
      disputeEndsAt: timeOrNull(disputeEndsAt),
    };
    yield { id, palaceId, status, verifierEmail, heirEmails, ...times };
  }
};
