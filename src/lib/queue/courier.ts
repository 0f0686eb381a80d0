import { focusManager } from '@tanstack/query-core';

import { watchNetwork } from '@/platform/network';
import { takeTurn } from '@/platform/tabs';

import { refreshBin } from '../api/bin';
import { refreshWalls } from '../api/memories';
import { ApiProblem, codeOf, isForNow, type ProblemCode } from '../api/problem';
import { roomMemoriesQuery } from '../api/queries';
import { endSession, queryClient } from '../api/query-client';
import { isOffline, watchOffline } from '../offline/reach';
import { Delivery, uploadsOf } from './delivery';
import type { Journal } from './journal';
import { queueStore } from './store';
import type { Job } from './types';

const AT_ONCE = 3;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
/** A job may need a few tries that all go well. More than these in a row wait like failures. */
const FREE_TRIES = 4;

/** These would befall any other job too, so all of them wait. */
const STALLING: ProblemCode[] = ['network', 'busy', 'rate_limited', 'signed_out'];

class Backoff {
  tries = 0;
  until = 0;

  extend(leastMs = 0, freeTries = 0): void {
    const waitMs = Math.min(FIRST_WAIT_MS * 2 ** (this.tries - freeTries), LONGEST_WAIT_MS);
    if (this.tries >= freeTries)
      this.until = Date.now() + Math.max(leastMs, waitMs * (0.75 + Math.random() / 4));
    this.tries += 1;
  }
}

/** Decides what is sent when. Every tab has one, and they take turns at each job. */
class Courier {
  private readonly running = new Set<string>();
  private readonly backoffs = new Map<string, Backoff>();
  private stall = new Backoff();
  private timer?: ReturnType<typeof setTimeout>;
  private readonly touchedRoomIds = new Set<string>();
  private readonly watchers: (() => void)[];

  constructor(private readonly journal: Journal) {
    this.watchers = [
      queueStore.subscribe((state, before) => state.jobs !== before.jobs && this.sendDue()),
      watchNetwork(isConnected => isConnected && this.wake()),
      watchOffline(() => isOffline() || this.wake()),
      focusManager.subscribe(isFocused => isFocused && this.wake()),
    ];
    this.sendDue();
  }

  wake(): void {
    this.stall = new Backoff();
    this.backoffs.clear();
    this.sendDue();
  }

  private sendDue(): void {
    clearTimeout(this.timer);
    if (this.journal.isClosed) return this.watchers.forEach(unwatch => unwatch());
    if (this.running.size >= AT_ONCE) return;
    const now = Date.now();
    const dueAt = ({ id }: Job): number =>
      Math.max(this.stall.until, this.backoffs.get(id)?.until ?? 0);
    const open = Object.values(queueStore.getState().jobs)
      .filter(job => !job.problem && !this.running.has(job.id))
      .sort((a, b) => a.order - b.order);
    const due = open.filter(job => dueAt(job) <= now);
    for (const job of due.slice(0, AT_ONCE - this.running.size)) void this.send(job);

    const nextAt = Math.min(...open.map(dueAt).filter(at => at > now));
    if (nextAt < Infinity) this.timer = setTimeout(() => this.sendDue(), nextAt - now);
    if (open.length === 0 && this.running.size === 0) this.rest();
  }

  /** The cache was amended all along, so it is checked only once, at the end. */
  private rest(): void {
    if (this.touchedRoomIds.size === 0) return;
    queueStore.setState({ isStalled: false });
    void refreshWalls();
    void refreshBin();
    // Rooms that are not open too, so that their new memories are there to see offline.
    for (const roomId of this.touchedRoomIds)
      void queryClient.prefetchQuery(roomMemoriesQuery(roomId));
    this.touchedRoomIds.clear();
  }

  private async send({ id, base }: Job): Promise<void> {
    this.running.add(id);
    this.touchedRoomIds.add(base.roomId);
    const backoff = this.backoffs.get(id) ?? new Backoff();
    this.backoffs.set(id, backoff);
    const stall = this.stall;
    try {
      await takeTurn(`sending:${id}`, () => this.deliver(id));
      backoff.extend(0, FREE_TRIES);
      if (stall.until <= Date.now()) stall.tries = 0;
      if (!this.journal.isClosed) queueStore.setState({ isStalled: false });
    } catch (error) {
      const waitMs = error instanceof ApiProblem ? error.retryAfterMs : 0;
      backoff.extend(waitMs);
      if (!this.journal.isClosed && STALLING.includes(codeOf(error))) {
        if (stall.until <= Date.now() || waitMs) stall.extend(waitMs);
        queueStore.setState({ isStalled: true });
        if (codeOf(error) === 'signed_out') void endSession();
      }
    }
    const left = queueStore.getState().jobs[id];
    if (!left || left.problem) this.backoffs.delete(id);
    this.running.delete(id);
    this.sendDue();
  }

  private async deliver(id: string): Promise<void> {
    const { journal } = this;
    // Read afresh, since another tab may have had its turn.
    const job = await journal.update(id, stored => stored);
    if (!job || job.problem) return;
    const stopping = new AbortController();
    const unwatch = queueStore.subscribe(({ jobs }) => {
      if (journal.isClosed || uploadsOf(jobs[id]) !== uploadsOf(job)) stopping.abort();
    });
    try {
      await new Delivery(journal, job, stopping.signal).run();
    } catch (error) {
      if (stopping.signal.aborted) return;
      const problem = codeOf(error);
      if (isForNow(error) || job.kind === 'release') throw error;
      // A refusal of what the user has since replaced or moved is no refusal of the job.
      const isAsSent = (now?: Job): now is Job =>
        now?.kind === job.kind &&
        now.base.roomId === job.base.roomId &&
        uploadsOf(now) === uploadsOf(job);
      await journal.update(id, now => (isAsSent(now) ? { ...now, problem } : now));
    } finally {
      unwatch();
      journal.tell({ id, sentBytes: null });
    }
  }
}

const couriers = new WeakMap<Journal, Courier>();

/** From now on, whatever comes into this journal is sent. */
export function courierOf(journal: Journal): Courier {
  const courier = couriers.get(journal) ?? new Courier(journal);
  couriers.set(journal, courier);
  return courier;
}
