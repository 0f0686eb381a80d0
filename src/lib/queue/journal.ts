import type { Memory } from '@palace/domain';

import { readRecord, readRecords, removeFile, removeRecord, writeRecord } from '@/platform/locker';
import { joinTabs, takeTurn } from '@/platform/tabs';

import { type Outcome, showOutcome } from './outcome';
import { filesOf, queueStore } from './store';
import { FORMAT, type Job, type Receipt } from './types';

/** A change, as every tab hears of it. Null takes the entry away. */
interface News {
  id: string;
  job?: Job | null;
  receipt?: Receipt | null;
  sentBytes?: number | null;
  outcome?: Outcome;
}

function withEntry<Value>(
  entries: Record<string, Value>,
  id: string,
  value?: Value | null,
): Record<string, Value> {
  if (value === undefined) return entries;
  const changed = { ...entries };
  if (value === null) delete changed[id];
  else changed[id] = value;
  return changed;
}

const byId = <Value extends Job | Receipt>(records: Value[]): Record<string, Value> =>
  Object.fromEntries(records.filter(each => each.format === FORMAT).map(each => [each.id, each]));

/** One user's queue as it is stored: a record for each memory, so that a change rewrites no other. */
export class Journal {
  isClosed = false;
  readonly loaded: Promise<void>;
  private readonly tabs;

  constructor(readonly userId: string) {
    this.tabs = joinTabs<News>(`queue:${userId}`, news => {
      void this.loaded.then(() => this.hear(news));
    });
    // Where the locker can't be opened, the palace can still be visited.
    this.loaded = this.load().catch(() => queueStore.setState({ isLoaded: true }));
  }

  close(): void {
    this.isClosed = true;
    this.tabs.leave();
  }

  /** Reads, changes and writes a job with nobody in between, and erases the files that it lets go of. */
  update(
    id: string,
    change: (job: Job | undefined) => Job | undefined,
    outcome?: Outcome,
  ): Promise<Job | undefined> {
    const key = this.keyOf('job', id);
    return takeTurn(key, async () => {
      await this.loaded;
      const before = await readRecord<Job>(key);
      if (this.isClosed) throw new Error('This queue has been stopped');
      const job = change(before);
      if (job !== before) await (job ? writeRecord(key, job) : removeRecord(key));
      const kept = filesOf(job ?? {}).map(file => file.key);
      const loose = filesOf(before ?? {}).filter(file => !kept.includes(file.key));
      await Promise.allSettled(loose.map(removeFile));
      const isNews =
        outcome || JSON.stringify(job) !== JSON.stringify(queueStore.getState().jobs[id]);
      if (isNews || job !== before) this.tell({ id, job: job ?? null, outcome });
      return job;
    });
  }

  async keepReceipt({ id, batchId, order }: Job, { roomId }: Memory, bytes: number): Promise<void> {
    if (!batchId) return;
    const receipt: Receipt = { format: FORMAT, id, batchId, order, roomId, bytes };
    await writeRecord(this.keyOf('receipt', id), receipt);
    this.tell({ id, receipt });
  }

  async dropReceipt(id: string): Promise<void> {
    await removeRecord(this.keyOf('receipt', id));
    this.tell({ id, receipt: null });
  }

  tell(news: News): void {
    this.hear(news);
    this.tabs.tell(news);
  }

  private hear({ id, job, receipt, sentBytes, outcome }: News): void {
    if (this.isClosed) return;
    // The real memory is in place before the waiting one goes, so that the wall is never bare.
    if (outcome) showOutcome(outcome);
    queueStore.setState(state => ({
      jobs: withEntry(state.jobs, id, job),
      receipts: withEntry(state.receipts, id, receipt),
      sentBytes: withEntry(state.sentBytes, id, job === null ? null : sentBytes),
    }));
  }

  private async load(): Promise<void> {
    const jobs = byId(await readRecords<Job>(this.keyOf('job', '')));
    const receipts = byId(await readRecords<Receipt>(this.keyOf('receipt', '')));
    if (!this.isClosed) queueStore.setState({ jobs, receipts, isLoaded: true });
  }

  private keyOf(kind: 'job' | 'receipt', id: string): string {
    return `queue:${this.userId}:${kind}:${id}`;
  }
}
