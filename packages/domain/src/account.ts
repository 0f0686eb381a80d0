import { z } from 'zod';

import { codeField, displayNameField, emailField, idField } from './fields';
import { LOCALES } from './limits';

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  locale: z.enum(LOCALES),
  plan: z.enum(['free', 'keeper']),
  storageUsedBytes: z.number(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const magicLinkInput = z.object({ email: emailField, locale: z.enum(LOCALES).optional() });
export const magicLinkSentSchema = z.object({ delivery: z.enum(['mail', 'terminal']) });
export type MagicLinkSent = z.infer<typeof magicLinkSentSchema>;

export const verifyInput = z.union([
  z.object({ token: z.string().min(1).max(200) }),
  z.object({ email: emailField, code: codeField }),
]);
export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const userChanges = z
  .object({ displayName: displayNameField, locale: z.enum(LOCALES) })
  .partial();
