import type { BillingTerms, Plan, Receipt } from '@palace/domain';

import type { Config } from '../infra/config';
import type { Db } from '../infra/database';
import { Refusal } from '../infra/refusal';
import type { UserRow } from '../infra/tables';
import type { Caller } from '../services';

/** Anyone can write a local receipt, so it counts only on a family's own computer. */
export const termsOf = ({ publicUrl }: Config): BillingTerms => ({
  stores: publicUrl ? [] : ['local'],
});

/** A smaller plan removes nothing: it only stops new uploads. */
export const setPlan = (db: Db, userId: string, plan: Plan): Promise<UserRow> =>
  db
    .updateTable('users')
    .set({ plan })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();

export function acceptReceipt({ config, db, user }: Caller, receipt: Receipt): Promise<UserRow> {
  if (!termsOf(config).stores.includes(receipt.store))
    throw new Refusal('not_allowed', 'On this server, plans are set by its operator.');
  return setPlan(db, user.id, receipt.plan);
}
