import type { SelectQueryBuilder } from 'kysely';

import { type Permit, permitPalace } from '../access/permit';
import { may } from '../access/rules';
import { type Db, lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import type { InterviewRow, Tables } from '../infra/tables';
import { type Caller, transact } from '../services';

export type InterviewPermit = Permit & { interview: InterviewRow };
/** `any` is for a request that may be the repeat of a deletion or a restoring. */
type Shelf = 'live' | 'deleted' | 'any';

/** One whose memory is in Recently deleted is on no shelf until that memory comes back. */
export function interviewsOn(
  db: Db,
  shelf: Shelf,
): SelectQueryBuilder<Tables, 'interviews', object> {
  const interviews = db
    .selectFrom('interviews')
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('memories')
            .select('memories.id')
            .whereRef('memories.id', '=', 'interviews.memoryId')
            .where('memories.deletedAt', 'is not', null),
        ),
      ),
    );
  if (shelf === 'any') return interviews;
  return interviews.where('interviews.deletedAt', shelf === 'live' ? 'is' : 'is not', null);
}

/** Interviews are the owner's, like the tree. To a visitor, one is as if it did not exist. */
export async function permitInterview(
  caller: Caller,
  id: string,
  shelf: Shelf = 'live',
): Promise<InterviewPermit> {
  const interview = await interviewsOn(caller.db, shelf)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const permit = interview && (await permitPalace(caller, interview.palaceId, 'see'));
  if (!permit || !may(permit.role, 'keepTree'))
    throw new Refusal('not_found', 'There is no such interview.');
  return { ...permit, interview };
}

/** Runs `work` in a transaction, on the interview as it is under its palace's lock. */
export function withInterview<Result>(
  caller: Caller,
  id: string,
  shelf: Shelf,
  work: (inside: Caller, permit: InterviewPermit) => Promise<Result>,
): Promise<Result> {
  return transact(caller, async inside => {
    await lockPalace(inside.db, (await permitInterview(inside, id, shelf)).palace.id);
    return work(inside, await permitInterview(inside, id, shelf));
  });
}
