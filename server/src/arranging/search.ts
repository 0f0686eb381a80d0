import {
  type FoundMemory,
  plainText,
  SEARCH_MAX_RESULTS,
  type SearchResult,
  searchTerms,
} from '@palace/domain';

import { allPermits, peopleSeenBy, type Permit } from '../access/permit';
import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { Caller } from '../services';
import { byDate, excerptOf, searchScore } from './matching';
import { searchTextsIn } from './search-texts';

type Hit = Omit<FoundMemory, 'excerpt'> & { score: number; key: Buffer };

/** Hits in the title, the year or a name come first. */
const byRank = (a: Hit, b: Hit): number => b.score - a.score || byDate(a, b);

/** By memory, the names in it that hold any of the terms. */
async function namesFound(db: Db, permit: Permit, terms: string[]): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const row of await peopleSeenBy(db, permit).select(['id', 'sealed']).execute()) {
    const name = plainText(openRow(permit.key, 'people', row).name);
    if (!terms.some(term => name.includes(term))) continue;
    const tags = db.selectFrom('tags').select('memoryId').where('personId', '=', row.id);
    for (const { memoryId } of await tags.execute())
      names.set(memoryId, `${names.get(memoryId) ?? ''} ${name}`);
  }
  return names;
}

async function withExcerpt(db: Db, terms: string[], { key, ...hit }: Hit): Promise<FoundMemory> {
  const row = await db
    .selectFrom('memories')
    .select(['id', 'sealed'])
    .where('id', '=', hit.id)
    .executeTakeFirst();
  return { ...hit, excerpt: row ? excerptOf(terms, openRow(key, 'memories', row).story) : '' };
}

export async function searchMemories(caller: Caller, query: string): Promise<SearchResult> {
  const { db } = caller;
  const terms = searchTerms(query);
  const hits: Hit[] = [];
  for (const permit of terms.length ? await allPermits(caller) : []) {
    const names = await namesFound(db, permit, terms);
    for await (const texts of searchTextsIn(db, permit)) {
      for (const text of texts) {
        const score = searchScore(terms, text.heading + (names.get(text.id) ?? ''), text.body);
        if (score === null) continue;
        const { id, palaceId, roomId, pictureVersion, title, dateValue } = text;
        const { key } = permit;
        hits.push({ id, palaceId, roomId, pictureVersion, title, dateValue, score, key });
      }
    }
  }
  const best = hits.sort(byRank).slice(0, SEARCH_MAX_RESULTS);
  const memories = await Promise.all(best.map(hit => withExcerpt(db, terms, hit)));
  return { total: hits.length, memories };
}
