import { z } from 'zod';

import { magicLinkSentSchema } from './account';
import { emailField, idField } from './fields';
import { LEGACY_STATUSES, MOST_HEIRS } from './legacy-states';

const progress = z.object({
  id: idField,
  status: z.enum(LEGACY_STATUSES),
  confirmedAt: z.iso.datetime().nullable(),
  /** Null until a mail server has taken the owner's mail. */
  disputeEndsAt: z.iso.datetime().nullable(),
  /** While mail is only printed, no handover can begin. */
  delivery: magicLinkSentSchema.shape.delivery,
});

export const legacyPlanSchema = progress.extend({
  palaceId: idField,
  /** Empty in a draft that has none yet. */
  verifierEmail: z.string(),
  heirEmails: z.array(z.string()),
});
export type LegacyPlan = z.infer<typeof legacyPlanSchema>;

/** All that a verifier learns. Its id is the plan's. */
export const verificationSchema = progress.extend({
  palaceName: z.string(),
  ownerName: z.string(),
});
export type Verification = z.infer<typeof verificationSchema>;

const emailOrBlank = z
  .string()
  .trim()
  .pipe(z.union([z.literal(''), emailField], 'bad_email'));

/** Blank lines are left out. The verifier may be an heir too. */
export const legacyPlanInput = z.object({
  verifierEmail: emailOrBlank,
  heirEmails: z
    .array(emailOrBlank)
    .max(MOST_HEIRS)
    .superRefine((emails, context) =>
      emails.forEach((email, index) => {
        if (email && emails.indexOf(email) < index)
          context.addIssue({ code: 'custom', message: 'named_twice', path: [index] });
      }),
    ),
});
export type LegacyPlanInput = z.infer<typeof legacyPlanInput>;

/** Where a plan names its own owner. */
export function placesNaming(
  email: string,
  { verifierEmail, heirEmails }: LegacyPlanInput,
): ('verifierEmail' | `heirEmails.${number}`)[] {
  return [
    ...(verifierEmail === email ? (['verifierEmail'] as const) : []),
    ...heirEmails.flatMap((each, index) =>
      each === email ? [`heirEmails.${index}` as const] : [],
    ),
  ];
}

export const declarationInput = z.object({ declaration: z.literal(true) });
