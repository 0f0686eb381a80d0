import { setImmediate as letOthersIn } from 'node:timers/promises';

import { plainText } from '@palace/domain';
import { LRUCache } from 'lru-cache';

import { type LiveMemory, memoriesSeenBy, type Permit } from '../access/permit';
import { MINUTE_MS } from '../infra/clock';
import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';

// Titles, stories and dates are sealed, and a stored index would give them away. So a search opens
// them all. People search as they type, so what was opened stays in this process for a moment.

const KEPT_MS = 2 * MINUTE_MS;
const KEPT_CHARS = 32e6;
const CHARS_BESIDE_TEXT = 200;

export interface SearchText
  extends Pick<LiveMemory, 'id' | 'palaceId' | 'roomId' | 'pictureVersion'> {
  title: string;
  dateValue: string | null;
  /** Its title and year, as plain text. */
  heading: string;
  /** Its story, as plain text. */
  body: string;
}

/** By room. `stamp` tells which versions of which memories these are. */
const opened = new LRUCache<string, { stamp: string; texts: SearchText[] }>({
  ttl: KEPT_MS,
  ttlAutopurge: true,
  maxSize: KEPT_CHARS,
  sizeCalculation: ({ texts }) =>
    texts.reduce((sum, { body }) => sum + body.length + CHARS_BESIDE_TEXT, 1),
});

export const forgetSearchTexts = (): void => opened.clear();

async function openRoom(db: Db, { key }: Permit, roomId: string): Promise<SearchText[]> {
  const rows = await db
    .selectFrom('memories')
    .select(['id', 'palaceId', 'pictureVersion', 'sealed'])
    .where(eb => eb.and({ roomId, deletedAt: null }))
    .execute();
  return rows.map(row => {
    const { id, palaceId, pictureVersion } = row;
    const { title, story, dateValue } = openRow(key, 'memories', row);
    const heading = `${plainText(title)} ${dateValue?.slice(0, 4) ?? ''}`;
    const body = plainText(story);
    return { id, palaceId, roomId, pictureVersion, title, dateValue, heading, body };
  });
}

/** A room at a time, so that a large palace holds up neither memory nor other requests. */
export async function* searchTextsIn(db: Db, permit: Permit): AsyncGenerator<SearchText[]> {
  const rows = await memoriesSeenBy(db, permit)
    .select(['roomId', 'id', 'createdAt', 'version', 'pictureVersion'])
    .$narrowType<{ roomId: string }>()
    .execute();
  const stamps = new Map<string, string>();
  for (const row of rows)
    stamps.set(row.roomId, `${stamps.get(row.roomId) ?? ''} ${Object.values(row)}`);
  for (const [roomId, stamp] of stamps) {
    let room = opened.get(roomId);
    if (room?.stamp !== stamp) {
      room = { stamp, texts: await openRoom(db, permit, roomId) };
      opened.set(roomId, room);
    }
    yield room.texts;
    await letOthersIn();
  }
}
