import pLimit from 'p-limit';
import pRetry from 'p-retry';

import { Outage } from './refusal';

/** Another transaction came between, and this one was undone. */
export class Conflict extends Outage {}

type Repeat = <Result>(attempt: () => Promise<Result>) => Promise<Result>;

/** About half a minute in all. */
const RETRIES = { retries: 120, minTimeout: 4, factor: 1.5, maxTimeout: 250, randomize: true };

export const isOutage = (error: unknown): error is Outage =>
  error instanceof Outage && !(error instanceof Conflict);

export const repeatAtOnce: Repeat = attempt =>
  pRetry(attempt, { ...RETRIES, shouldRetry: error => error instanceof Conflict });

/**
 * First tries run side by side. Those that collide then go one at a time, since a hundred writers
 * to one palace would otherwise undo each other for ever.
 */
export function repeatInTurn(): Repeat {
  const inTurn = pLimit(1);
  let lastOutage: Outage | undefined;

  return attempt =>
    attempt().catch(error => {
      if (!(error instanceof Conflict)) throw error;
      const outageBefore = lastOutage;
      return inTurn(async () => {
        // When the database hangs, those in line do not each wait for it.
        if (lastOutage !== outageBefore) throw lastOutage;
        return repeatAtOnce(attempt).catch(failure => {
          if (isOutage(failure)) lastOutage = failure;
          throw failure;
        });
      });
    });
}
