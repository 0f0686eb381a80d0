import { type LegacyAction, stepLegacy } from '@palace/domain';

import { type Estate, findEstate, lockEstate } from '../access/legacy';
import { DAY_MS, HOUR_MS } from '../infra/clock';
import type { JobHandlers } from '../infra/jobs';
import type { LegacyPlanRow } from '../infra/tables';
import { type Services, transact } from '../services';
import { ownerAddress, writeLetter } from './letters';
import { advance } from './stepping';
import { transfer } from './transfer';

const WATCH_EVERY_MS = HOUR_MS;
/** A longer gap between two runs means that the server, or its mail, was down. */
const OUTAGE_MS = 3 * HOUR_MS;
const REMIND_EVERY_MS = 7 * DAY_MS;

/** What a run means for the deadline, once any mail that was due has been taken. */
const actionAt = ({ watchedAt }: LegacyPlanRow, at: number): LegacyAction =>
  watchedAt !== null && at - watchedAt > OUTAGE_MS
    ? { type: 'resume', downSince: watchedAt, at }
    : { type: 'warn', at };

function isMailDue({ mailer }: Services, plan: LegacyPlanRow, at: number): boolean {
  if (plan.warnedAt === null || at - plan.warnedAt >= REMIND_EVERY_MS) return true;
  if (mailer.delivery !== 'mail') return false;
  // A computer that is off every night moves the day every morning, which is not worth a mail.
  const isBackAfterLong = at - (plan.watchedAt ?? at) > DAY_MS;
  return plan.disputeEndsAt === null || isBackAfterLong;
}

/** Not through the outbox, which gives up and reports nothing. If it fails, the job is tried again. */
function warnOwner(services: Services, estate: Estate, at: number): Promise<void> {
  const { plan } = estate;
  // The mail names the day that will hold once it has been taken.
  const told = { ...estate, plan: { ...plan, ...stepLegacy(plan, actionAt(plan, at), 'server') } };
  const letter = plan.disputeEndsAt === null ? 'warning' : 'reminder';
  const mail = writeLetter(services, told, letter, estate.owner.locale);
  return services.mailer.send(ownerAddress(services, estate), mail);
}

/** Counts the time up to now, and hands over if that was all. Gives the time of the next run. */
async function count(inside: Services, estate: Estate): Promise<number | void> {
  const { db, now } = inside;
  const at = now();
  const counted = (await advance(inside, estate, actionAt(estate.plan, at), 'server')) ?? estate;
  await db
    .updateTable('legacyPlans')
    .set({ watchedAt: at })
    .where('id', '=', estate.plan.id)
    .execute();
  const passed = await advance(inside, counted, { type: 'hand-over', at }, 'server');
  if (passed) return transfer(inside, passed);
  return Math.min(at + WATCH_EVERY_MS, counted.plan.disputeEndsAt ?? Infinity);
}

/** Runs from the confirmation until the handover. It goes by the row, so it may run at any time, or twice. */
export async function watchHandover(services: Services, id: string): Promise<number | void> {
  const before = await findEstate(services, id);
  if (before?.plan.status !== 'confirmed') return;
  const isMailed = isMailDue(services, before.plan, services.now());
  if (isMailed) await warnOwner(services, before, services.now());

  return transact(services, async inside => {
    const { db, mailer, now } = inside;
    const estate = await lockEstate(inside, id);
    if (estate?.plan.status !== 'confirmed') return;
    // It was stopped and confirmed anew meanwhile, which takes a mail of its own.
    if (estate.plan.confirmedAt !== before.plan.confirmedAt) return now();
    if (isMailed)
      await db.updateTable('legacyPlans').set({ warnedAt: now() }).where('id', '=', id).execute();
    return mailer.delivery === 'mail' ? count(inside, estate) : now() + WATCH_EVERY_MS;
  });
}

export const legacyJobs = (services: Services): JobHandlers => ({
  'hand-over': id => watchHandover(services, id),
});
