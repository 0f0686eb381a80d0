import { DAY_MS, HOUR_MS } from '../infra/clock';
import { Refusal } from '../infra/refusal';
import type { Caller } from '../services';

const PER_SENDER_A_DAY = { invitations: 5000, mails: 150 };
const MAILS_TO_ONE_READER = { fromOneAnHour: 3, fromOneADay: 10, fromAllADay: 30 };

/** One mail leads to all of a reader's invitations, so past these limits the mail is just left out. */
async function hasHadEnough({ db, user, now }: Caller, emailHash: string): Promise<boolean> {
  const mails = await db
    .selectFrom('sentInvites')
    .selectAll()
    .where('mailedToHash', '=', emailHash)
    .execute();
  const ours = mails.filter(({ userId }) => userId === user.id);
  const recent = ours.filter(({ createdAt }) => createdAt > now() - HOUR_MS);
  return (
    recent.length >= MAILS_TO_ONE_READER.fromOneAnHour ||
    ours.length >= MAILS_TO_ONE_READER.fromOneADay ||
    mails.length >= MAILS_TO_ONE_READER.fromAllADay
  );
}

/** Counts an invitation or refuses it, and tells whether to mail it. Call it in the transaction that makes it. */
export async function countInvite(inside: Caller, emailHash: string | null): Promise<boolean> {
  const { db, user, now } = inside;
  await db
    .deleteFrom('sentInvites')
    .where('createdAt', '<=', now() - DAY_MS)
    .execute();
  const isMailed = !!emailHash && !(await hasHadEnough(inside, emailHash));
  const sent = await db
    .selectFrom('sentInvites')
    .select(({ fn }) => [
      fn.countAll<number>().as('invitations'),
      fn.count<number>('mailedToHash').as('mails'),
    ])
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
  if (
    sent.invitations >= PER_SENDER_A_DAY.invitations ||
    (isMailed && sent.mails >= PER_SENDER_A_DAY.mails)
  )
    throw new Refusal('too_many_invites', 'Too many invitations today. Try again tomorrow.');
  await db
    .insertInto('sentInvites')
    .values({ userId: user.id, mailedToHash: isMailed ? emailHash : null, createdAt: now() })
    .execute();
  return isMailed;
}
