import type { Memory, Palace, Room } from '@palace/domain';
import type { Query, QueryClient, QueryKey } from '@tanstack/query-core';

import { deviceCache, PICTURES } from './device-cache';
import { isKept, keptKeys, readKept, removeKept, writeKept } from './kept-queries';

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

const memoriesIn = (held: Held | undefined): Memory[] => [held ?? []].flat();

/** What may stay of a list or a memory: itself, a shorter list, or nothing. */
function remainder(
  [, id]: QueryKey,
  held: Held,
  { isRoomGone, isMemoryGone, refusedId }: Loss,
): Held | undefined {
  const stays = (memory: Memory): boolean =>
    memory.id !== refusedId && !isRoomGone?.(memory.roomId) && !isMemoryGone?.(memory);
  if (!Array.isArray(held)) return stays(held) ? held : undefined;
  if (isRoomGone?.(String(id))) return undefined;
  return held.every(stays) ? held : held.filter(stays);
}

const holdersIn = (client: QueryClient): Query[] =>
  client
    .getQueryCache()
    .findAll({ predicate: query => isKept(query) && query.queryKey.length > 1 });

/** A screen that shows it loses it too, and learns why from the server. */
function empty(client: QueryClient, query: Query): void {
  if (!query.isActive()) return client.getQueryCache().remove(query);
  if (query.state.status === 'error') return query.setState({ data: undefined });
  query.reset();
  query.fetch().catch(() => undefined);
}

function forgetShown(client: QueryClient, loss: Loss): void {
  for (const query of holdersIn(client)) {
    const held = query.state.data as Held | undefined;
    const rest = held && remainder(query.queryKey, held, loss);
    if (rest === held) continue;
    if (rest) query.setState({ data: rest });
    else empty(client, query);
  }
}

/** The memories that the screens know: in a list, in detail, or as a room's cover. */
function shownIds(client: QueryClient, palaces: Palace[] | undefined, loss: Loss): unknown[] {
  const covers = roomsOf(palaces)
    .filter(({ id, coverMemoryId }) => !loss.isRoomGone?.(id) && coverMemoryId !== loss.refusedId)
    .map(({ coverMemoryId }) => coverMemoryId);
  const held = holdersIn(client).flatMap(({ state }) => memoriesIn(state.data as Held | undefined));
  return [...covers, ...held.map(({ id }) => id)];
}

/** Takes the loss out of every list and detail, and drops each picture that they then no longer name. */
async function forget(client: QueryClient, loss: Loss): Promise<void> {
  forgetShown(client, loss);
  const keptIds: string[] = [];
  const emptied: QueryKey[] = [];
  for (const key of [...(await keptKeys('room-memories')), ...(await keptKeys('memory'))]) {
    const held = await readKept<Held>(key);
    const rest = held && remainder(key, held, loss);
    if (!rest) emptied.push(key);
    else if (rest !== held) await writeKept(key, rest);
    keptIds.push(...memoriesIn(rest).map(({ id }) => id));
  }
  const palaces = client.getQueryData<Palace[]>(['palaces']) ?? (await readKept(['palaces']));
  const named = new Set([...keptIds, ...shownIds(client, palaces, loss)]);

  // Removing a picture's query also keeps a reply that is on its way from being stored.
  client.removeQueries({
    queryKey: ['picture'],
    type: 'inactive',
    predicate: ({ queryKey }) => !named.has(queryKey[1]),
  });
  const pictures = await deviceCache.keys(PICTURES);
  await deviceCache.remove(pictures.filter(key => !named.has(key.split('/')[1])));
  // Last, so that if the app is closed halfway, the next palace list starts this again.
  await removeKept(emptied);
}

async function forgetMissingRooms(
  client: QueryClient,
  before: Palace[],
  fresh: Palace[],
): Promise<void> {
  const present = new Set(roomsOf(fresh).map(({ id }) => id));
  const isRoomGone = (id: string): boolean => !present.has(id);
  const hasLoss =
    roomsOf(before).some(({ id }) => isRoomGone(id)) ||
    (await keptKeys('room-memories')).some(([, id]) => isRoomGone(id));
  if (hasLoss) await forget(client, { isRoomGone });
}

async function forgetMissingMemories(
  client: QueryClient,
  roomId: unknown,
  before: Memory[],
  fresh: Memory[],
): Promise<void> {
  const present = new Set(fresh.map(({ id }) => id));
  if (!before.some(({ id }) => !present.has(id))) return;
  await forget(client, {
    isMemoryGone: memory => memory.roomId === roomId && !present.has(memory.id),
  });
}

const lastSeen = new WeakMap<object, unknown>();

/** For each list that a query gets. The first may be the device's copy, which tells nothing new. */
export async function forgetMissing(
  client: QueryClient,
  query: Query,
  data: unknown,
): Promise<void> {
  const [kind, id] = query.queryKey;
  const before = lastSeen.get(query);
  lastSeen.set(query, data);
  if (!before) return;
  if (kind === 'palaces') await forgetMissingRooms(client, before as Palace[], data as Palace[]);
  if (kind === 'room-memories')
    await forgetMissingMemories(client, id, before as Memory[], data as Memory[]);
}

export async function forgetRefused(client: QueryClient, [kind, id]: QueryKey): Promise<void> {
  if (kind === 'room-memories') await forget(client, { isRoomGone: roomId => roomId === id });
  if (kind === 'memory') await forget(client, { refusedId: String(id) });
}
