import type { BillingTerms, Plan, Receipt, User } from '@palace/domain';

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

/** A store that knows of no purchase takes no plan away, since it may have come from elsewhere. */
export async function restorePurchase(): Promise<Plan> {
  const receipt = await billing.restore();
  if (receipt.plan === 'keeper') await sendReceipt(receipt);
  const user = await requestJson<User>('GET', '/me');
  updateUser(user);
  return user.plan;
}

/** If an earlier receipt never reached the server, the plan is not bought a second time. */
export async function upgradeToKeeper(): Promise<void> {
  const isBought = (await billing.getPlan()) === 'keeper';
  await sendReceipt(await (isBought ? billing.restore() : billing.purchaseKeeper()));
}
