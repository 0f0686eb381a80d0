import type { Memory, Palace, Room } from '@palace/domain';
import type { Query, QueryClient, QueryKey } from '@tanstack/query-core';

import { isLocalVersion } from '../queue/overlay';
import { deviceCache, PICTURES } from './device-cache';
import {
  keptKeys,
  MEMORY_KINDS,
  PEOPLE_KINDS,
  readKept,
  removeKept,
  writeKept,
} from './kept-queries';

/** These name memories too, but are never on the device. */
const UNKEPT_MEMORY_KINDS = ['search', 'bin', 'answers'];

type Held = Memory | Memory[];

/** What the user may no longer see. */
interface Loss {
  isRoomGone?: (roomId: string) => boolean;
  isMemoryGone?: (memory: Memory) => boolean;
  /** Its pictures go even while the palace list still names it as a cover. */
  refusedId?: string;
}

const roomsOf = (palaces: Palace[] = []): Room[] =>
  palaces.flatMap(({ wings }) => wings.flatMap(({ rooms }) => rooms));

const idsIn = (held: Held | undefined): string[] => [held ?? []].flat().map(({ id }) => id);

/** What may stay of a list or a memory: itself, a shorter list, or nothing. */
function remainder([kind, id]: QueryKey, held: Held | undefined, loss: Loss): Held | undefined {
  const stays = (memory: Memory): boolean =>
    memory.id !== loss.refusedId &&
    !loss.isRoomGone?.(memory.roomId) &&
    !loss.isMemoryGone?.(memory);
  if (!Array.isArray(held)) return held && stays(held) ? held : undefined;
  if (kind === 'room-memories' && loss.isRoomGone?.(String(id))) return undefined;
  return held.every(stays) ? held : held.filter(stays);
}

/** A screen that is open asks the server itself, and shows its refusal. */
function empty(client: QueryClient, query: Query): void {
  if (!query.isActive()) client.getQueryCache().remove(query);
  else if (!query.state.isInvalidated) query.fetch().catch(() => undefined);
}

/** Each of these two gives the ids of the memories that are left. */
function forgetInMemory(client: QueryClient, loss: Loss): string[] {
  const queries = MEMORY_KINDS.flatMap(kind =>
    client.getQueryCache().findAll({ queryKey: [kind] }),
  );
  return queries.flatMap(query => {
    const held = query.state.data as Held | undefined;
    const rest = remainder(query.queryKey, held, loss);
    if (rest && rest !== held) query.setState({ data: rest });
    if (held && !rest) empty(client, query);
    return idsIn(rest);
  });
}

async function forgetOnDevice(loss: Loss, emptied: QueryKey[]): Promise<string[]> {
  const ids: string[] = [];
  for (const key of (await Promise.all(MEMORY_KINDS.map(keptKeys))).flat()) {
    const held = await readKept<Held>(key);
    const rest = remainder(key, held, loss);
    if (!rest) emptied.push(key);
    else if (rest !== held) await writeKept(key, rest);
    ids.push(...idsIn(rest));
  }
  return ids;
}

async function coverIds(client: QueryClient, loss: Loss): Promise<(string | null)[]> {
  const palaces = client.getQueryData<Palace[]>(['palaces']) ?? (await readKept(['palaces']));
  return roomsOf(palaces)
    .filter(({ id, coverMemoryId }) => !loss.isRoomGone?.(id) && coverMemoryId !== loss.refusedId)
    .map(({ coverMemoryId }) => coverMemoryId);
}

/** Takes the loss out of every list and detail, and drops each picture that they then no longer name. */
async function forget(client: QueryClient, loss: Loss): Promise<void> {
  forgetInMemory(client, loss);
  const emptied: QueryKey[] = [];
  const named = new Set<unknown>([
    ...(await forgetOnDevice(loss, emptied)),
    ...(await coverIds(client, loss)),
    // Again, since a list may have come meanwhile.
    ...forgetInMemory(client, loss),
  ]);
  // Removing a picture's query also keeps a reply that is on its way from being stored.
  client.removeQueries({
    queryKey: ['picture'],
    type: 'inactive',
    predicate: ({ queryKey: [, id, , version] }) =>
      !named.has(id) && !isLocalVersion(Number(version)),
  });
  const pictures = await deviceCache.keys(PICTURES);
  await deviceCache.remove(pictures.filter(key => !named.has(key.split('/')[1])));
  // Last, so that if the app is closed halfway, the next palace list starts this again.
  await removeKept(emptied);
}

async function forgetRooms(client: QueryClient, isRoomGone: Loss['isRoomGone']): Promise<void> {
  for (const kind of UNKEPT_MEMORY_KINDS) void client.resetQueries({ queryKey: [kind] });
  // Who can be seen depends on the rooms.
  await Promise.all([forget(client, { isRoomGone }), removeKept(PEOPLE_KINDS.map(kind => [kind]))]);
  for (const kind of PEOPLE_KINDS)
    void client.invalidateQueries({ queryKey: [kind], refetchType: 'all' });
}

async function comparePalaces(client: QueryClient, before: Palace[], now: Palace[]): Promise<void> {
  const present = new Set(roomsOf(now).map(({ id }) => id));
  const isGone = (id: string): boolean => !present.has(id);
  const hasLoss =
    roomsOf(before).some(({ id }) => isGone(id)) ||
    (await keptKeys('room-memories')).some(([, id]) => isGone(id));
  if (hasLoss) await forgetRooms(client, isGone);
}

const lastSeen = new WeakMap<Query, unknown>();

/** For all data that a query gets. Its first may be the device's copy, which tells nothing new. */
export async function forgetMissing(client: QueryClient, query: Query): Promise<void> {
  const [kind, roomId] = query.queryKey;
  const [before, now] = [lastSeen.get(query), query.state.data];
  lastSeen.set(query, now);
  if (!before) return;
  if (kind === 'palaces') await comparePalaces(client, before as Palace[], now as Palace[]);
  if (kind !== 'room-memories') return;
  const present = new Set(idsIn(now as Memory[]));
  if (idsIn(before as Memory[]).some(id => !present.has(id)))
    await forget(client, { isMemoryGone: each => each.roomId === roomId && !present.has(each.id) });
}

export async function forgetRefused(client: QueryClient, query: Query): Promise<void> {
  const [kind, id] = query.queryKey;
  // A list of everything is never refused by the server, only by something in between.
  if (!id) return;
  query.setState({ data: undefined });
  if (kind === 'room-memories') await forgetRooms(client, roomId => roomId === id);
  else if (kind === 'memory') await forget(client, { refusedId: String(id) });
  else await removeKept([query.queryKey]);
}
