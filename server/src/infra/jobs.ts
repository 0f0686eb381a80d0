import { randomUUID } from 'node:crypto';

import { type Clock, HOUR_MS } from './clock';
import type { Db } from './database';
import type { Terminal } from './terminal';
import type { JobKind, JobRow } from './tables';

/** May run more than once. Returning a time runs it again then. */
export type JobHandler = (subject: string, stopping: AbortSignal) => Promise<number | void>;
export type JobHandlers = Partial<Record<JobKind, JobHandler>>;

const POLL_MS = 1000;
const LEASE_MS = 30_000;
const FIRST_RETRY_MS = 5000;

/** Call this in the transaction that makes the job necessary. A job already queued keeps its time. */
export async function queueJob(
  db: Db,
  kind: JobKind,
  subject: string,
  runAt: number,
): Promise<void> {
  await db
    .insertInto('jobs')
    .values({ kind, subject, runAt, attempts: 0, lease: null })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function cancelJob(db: Db, kind: JobKind, subject: string): Promise<void> {
  await db.deleteFrom('jobs').where('kind', '=', kind).where('subject', '=', subject).execute();
}

/** Of every kind, for rows that are going. */
export async function cancelJobsAbout(db: Db, subjects: string[]): Promise<void> {
  await db.deleteFrom('jobs').where('subject', 'in', subjects).execute();
}

/**
 * Runs the due jobs that it has a handler for, one by one, so slow kinds get a runner of their own.
 * A claim is a lease, so the job of a killed process falls due again.
 */
export class JobRunner {
  private timer?: NodeJS.Timeout;
  private round: Promise<void> = Promise.resolve();
  private isTableFailing = false;
  private readonly stopping = new AbortController();

  constructor(
    private readonly services: { db: Db; now: Clock; terminal: Terminal },
    private readonly handlers: JobHandlers,
  ) {}

  start(): void {
    if (this.stopping.signal.aborted) return;
    this.timer = setTimeout(() => this.runDue().then(() => this.start()), POLL_MS);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    clearTimeout(this.timer);
    await this.round;
  }

  /** Resolves when no job is due. */
  runDue(): Promise<void> {
    this.round = this.round
      .then(async () => {
        for (let job = await this.claim(); job; job = await this.claim()) await this.run(job);
        this.isTableFailing = false;
      })
      .catch(error => {
        // Once for each outage, and not every second.
        if (!this.isTableFailing) this.services.terminal.fault('the job table', error);
        this.isTableFailing = true;
      });
    return this.round;
  }

  private async claim(): Promise<JobRow | undefined> {
    const { db, now } = this.services;
    if (this.stopping.signal.aborted) return undefined;
    const due = await db
      .selectFrom('jobs')
      .selectAll()
      .where('kind', 'in', Object.keys(this.handlers) as JobKind[])
      .where('runAt', '<=', now())
      .orderBy('runAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;
    const claimed = await db
      .updateTable('jobs')
      .set({ runAt: now() + LEASE_MS, lease: randomUUID(), attempts: due.attempts + 1 })
      .where(eb => eb.and({ kind: due.kind, subject: due.subject, runAt: due.runAt }))
      .returningAll()
      .executeTakeFirst();
    return claimed ?? this.claim();
  }

  private async run({ kind, subject, lease, attempts }: JobRow): Promise<void> {
    const { db, now, terminal } = this.services;
    const ours = { kind, subject, lease };
    const update = (changes: Partial<JobRow>): Promise<unknown> =>
      db
        .updateTable('jobs')
        .set(changes)
        .where(eb => eb.and(ours))
        .execute();
    const renewal = setInterval(
      () =>
        update({ runAt: now() + LEASE_MS }).catch(error => terminal.fault('the job table', error)),
      LEASE_MS / 3,
    );
    try {
      const runAt = await this.handlers[kind]?.(subject, this.stopping.signal);
      if (runAt) await update({ runAt, lease: null, attempts: 0 });
      else
        await db
          .deleteFrom('jobs')
          .where(eb => eb.and(ours))
          .execute();
    } catch (error) {
      terminal.fault(`job ${kind}`, error);
      await update({
        runAt: now() + Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), HOUR_MS),
        lease: null,
      });
    } finally {
      clearInterval(renewal);
    }
  }
}
