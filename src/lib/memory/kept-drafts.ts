import { storage } from '@/platform/storage';

import type { Draft } from './draft';

export interface KeptDraft {
  /** Only the fields that were changed. */
  fields: Partial<Draft>;
  /** Of the memory when the writing began, so that a clash is still noticed. */
  version?: number;
}

type Shelf = Record<string, KeptDraft | undefined>;

const keyOf = (userId: string): string => `drafts:${userId}`;

let lastTurn: Promise<unknown> = Promise.resolve();

/** A phone's storage answers late, so each use waits for the last. A full one must not stop the writing. */
function inTurn<Result>(use: () => Promise<Result>): Promise<Result | undefined> {
  const turn = lastTurn.then(use).catch(() => undefined);
  lastTurn = turn;
  return turn;
}

const shelfOf = async (userId: string): Promise<Shelf> =>
  JSON.parse((await storage.getItem(keyOf(userId))) ?? '{}');

/** `subject` is the id of the memory that is edited, or of the room that a new one is for. */
export function readDraft(userId: string, subject: string): Promise<KeptDraft | undefined> {
  return inTurn(async () => (await shelfOf(userId))[subject]);
}

/** With no draft, it forgets the one that was kept. */
export function keepDraft(userId: string, subject: string, draft?: KeptDraft): Promise<void> {
  return inTurn(async () =>
    storage.setItem(
      keyOf(userId),
      JSON.stringify({ ...(await shelfOf(userId)), [subject]: draft }),
    ),
  );
}

export function forgetDrafts(userId: string): Promise<void> {
  return inTurn(async () => storage.removeItem(keyOf(userId)));
}
