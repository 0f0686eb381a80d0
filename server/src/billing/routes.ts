import { billingTermsSchema, receiptSchema, userSchema } from '@palace/domain';

import { showUser } from '../account/users';
import type { Api } from '../http/api';
import { acceptReceipt, termsOf } from './plans';

export function billingRoutes(api: Api): void {
  api.get('/billing', { schema: { response: { 200: billingTermsSchema } } }, async ({ caller }) =>
    termsOf(caller.config),
  );
  api.post(
    '/billing/receipts',
    { schema: { body: receiptSchema, response: { 200: userSchema } } },
    async ({ caller, body }) => showUser(caller, await acceptReceipt(caller, body)),
  );
}
