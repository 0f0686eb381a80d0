import {
  DUPLICATES_PER_QUESTION,
  type DuplicatesInput,
  type DuplicateVerdict,
} from '@palace/domain';

import type { PickedFile } from '../../platform/files';
import { inLots } from './lots';
import { type Print, skip, type Sorted } from './types';

/** A file that the queue holds. */
export interface Queued {
  bytes: number;
  /** Nothing if it has left the queue meanwhile. */
  hash: () => Promise<string | undefined>;
}

interface Sources {
  hash: (file: PickedFile) => Promise<string>;
  /** Null if the palace can't be reached. */
  askPalace: (files: DuplicatesInput['files']) => Promise<DuplicateVerdict[] | null>;
  queued: Queued[];
  onProgress: (done: number, total: number) => void;
}

/** Keeps the first of each set of identical files. Only files whose size occurs twice are read. */
export async function withoutDuplicates(
  prints: Print[],
  { hash, askPalace, queued, onProgress }: Sources,
): Promise<Sorted & { isPalaceChecked: boolean }> {
  const hashes = new Map<Print, string>();
  let isPalaceChecked = true;

  async function thoseThatAre(
    status: DuplicateVerdict['status'],
    asked: Print[],
  ): Promise<Set<Print>> {
    const found: Print[] = [];
    for (const some of inLots(asked, DUPLICATES_PER_QUESTION)) {
      const verdicts = await askPalace(
        some.map(print => ({ bytes: print.file.bytes, sha256: hashes.get(print) })),
      );
      if (!verdicts) isPalaceChecked = false;
      found.push(...some.filter((_, index) => verdicts?.[index].status === status));
    }
    return new Set(found);
  }

  const counts = new Map<number, number>();
  for (const { bytes } of [...prints.map(({ file }) => file), ...queued])
    counts.set(bytes, (counts.get(bytes) ?? 0) + 1);
  const sizedLikeHung = await thoseThatAre('same_size', prints);
  const suspects = prints.filter(
    print => sizedLikeHung.has(print) || counts.get(print.file.bytes)! > 1,
  );
  const sizes = new Set(suspects.map(({ file }) => file.bytes));

  // The queue comes before the palace, so that a file that is hung meanwhile is met in one of them.
  const waiting = new Set<string | undefined>();
  const rivals = queued.filter(({ bytes }) => sizes.has(bytes));
  const total = rivals.length + suspects.length;
  for (const [index, rival] of rivals.entries()) {
    onProgress(index, total);
    waiting.add(await rival.hash());
  }
  const unreadable = new Set<Print>();
  for (const [index, print] of suspects.entries()) {
    onProgress(rivals.length + index, total);
    await hash(print.file).then(
      digest => hashes.set(print, digest),
      () => unreadable.add(print),
    );
  }
  const hung = await thoseThatAre('hung', [...hashes.keys()]);

  const sorted: Sorted = { prints: [], skipped: [] };
  const seen = new Set<string>();
  for (const print of prints) {
    const digest = hashes.get(print);
    if (unreadable.has(print)) sorted.skipped.push(skip(print.file, 'unreadable'));
    else if (hung.has(print)) sorted.skipped.push(skip(print.file, 'hung'));
    else if (digest && waiting.has(digest)) sorted.skipped.push(skip(print.file, 'waiting'));
    else if (digest && seen.has(digest)) sorted.skipped.push(skip(print.file, 'twice'));
    else sorted.prints.push(print);
    if (digest) seen.add(digest);
  }
  return { ...sorted, isPalaceChecked };
}
