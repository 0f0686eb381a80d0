import { z } from 'zod';

import { userSchema } from './account';

export const planField = userSchema.shape.plan;
export type Plan = z.infer<typeof planField>;

/** A store's word on what a user has bought. The local store is the only one so far. */
export const receiptSchema = z.object({ store: z.literal('local'), plan: planField });
export type Receipt = z.infer<typeof receiptSchema>;

/** With no store whose receipts it accepts, the server's operator sets the plans. */
export const billingTermsSchema = z.object({ stores: z.array(receiptSchema.shape.store) });
export type BillingTerms = z.infer<typeof billingTermsSchema>;
