import type { BillingTerms, Receipt, User } from '@palace/domain';

import { billing } from '../billing/billing';
import type { Query } from './queries';
import { updateUser } from './query-client';
import { requestJson } from './request';

export const billingTermsQuery: Query<BillingTerms> = {
  queryKey: ['billing-terms'],
  queryFn: () => requestJson('GET', '/billing'),
};

export async function sendReceipt(receipt: Receipt): Promise<void> {
  updateUser(await requestJson<User>('POST', '/billing/receipts', receipt));
}

/** If an earlier receipt never reached the server, the plan is not bought a second time. */
export async function upgradeToKeeper(): Promise<void> {
  const isBought = (await billing.getPlan()) === 'keeper';
  await sendReceipt(await (isBought ? billing.restore() : billing.purchaseKeeper()));
}
