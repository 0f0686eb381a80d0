import { setImmediate as letOthersIn } from 'node:timers/promises';

import {
  type FoundMemory,
  SEARCH_MAX_RESULTS,
  type SearchResult,
  searchTerms,
} from '@palace/domain';

import { allPermits, type LiveMemory, type Permit } from '../access/permit';
import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { Caller } from '../services';
import { byDate, excerptOf, searchScore } from './matching';

// Titles, stories and dates are sealed, and an index would give them away. So a search opens them all.

const BATCH_ROWS = 200;

type Hit = Omit<FoundMemory, 'excerpt'> & { score: number; story: string };

/** A batch at a time, so that a large palace holds up neither memory nor other requests. */
async function* hungIn(db: Db, permit: Permit): AsyncGenerator<LiveMemory[]> {
  const hung = db
    .selectFrom('memories')
    .where('palaceId', '=', permit.palace.id)
    .where('deletedAt', 'is', null);
  const rooms = await hung.select('roomId').distinct().$castTo<{ roomId: string }>().execute();
  let batch: LiveMemory[] = [];
  for (const { roomId } of rooms.filter(room => permit.roleIn(room.roomId))) {
    const inRoom = db.selectFrom('memories').where(eb => eb.and({ roomId, deletedAt: null }));
    batch.push(...(await inRoom.selectAll().$castTo<LiveMemory>().execute()));
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
    await letOthersIn();
  }
  yield batch;
}

/** Hits in the title, the year or a name come first. */
const byRank = (a: Hit, b: Hit): number => b.score - a.score || byDate(a, b);

export async function searchMemories(caller: Caller, query: string): Promise<SearchResult> {
  const terms = searchTerms(query);
  let best: Hit[] = [];
  let total = 0;
  for (const permit of terms.length ? await allPermits(caller) : []) {
    for await (const rows of hungIn(caller.db, permit)) {
      for (const row of rows) {
        const text = openRow(permit.key, 'memories', row);
        const score = searchScore(terms, text);
        if (score === null) continue;
        const { id, palaceId, roomId, pictureVersion } = row;
        best.push({ id, palaceId, roomId, pictureVersion, score, ...text });
        total += 1;
      }
      best = best.sort(byRank).slice(0, SEARCH_MAX_RESULTS);
    }
  }
  return { total, memories: best.map(hit => ({ ...hit, excerpt: excerptOf(terms, hit.story) })) };
}
