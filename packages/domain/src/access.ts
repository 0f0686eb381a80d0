import { z } from 'zod';

import { emailField, idField } from './fields';
import { VISITOR_ROLES } from './roles';

const role = z.enum(VISITOR_ROLES);

/** One visitor of one room, as its owner sees them. */
export const accessSchema = z.object({
  id: idField,
  roomId: idField,
  palaceId: idField,
  /** Null for a QR invitation that nobody has accepted. */
  email: z.string().nullable(),
  /** Null and empty until it is accepted, so that neither tells who has an account. */
  userId: idField.nullable(),
  displayName: z.string(),
  role,
  /** Declining and leaving also end in `revoked`. */
  status: z.enum(['pending', 'accepted', 'revoked']),
  /** The last part of `link`. Both are null unless it can still be accepted. */
  token: z.string().nullable(),
  link: z.string().nullable(),
  isExpired: z.boolean(),
  expiresAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});
export type Access = z.infer<typeof accessSchema>;

/** With no `email`, it makes a QR invitation. */
export const accessInput = z.object({ roomId: idField, email: emailField.nullish(), role });
export type AccessInput = z.infer<typeof accessInput>;

export const invitedSchema = accessSchema.extend({
  /** `none` for a QR invitation, for someone who has accepted, and after several mails to them. */
  delivery: z.enum(['mail', 'terminal', 'none']),
});
export type Invited = z.infer<typeof invitedSchema>;

export const accessChanges = z.object({ role });

/** An Access record as the invited person sees it. */
export const invitationSchema = z.object({
  /** What to accept or decline it by. */
  id: idField,
  roomId: idField,
  palaceId: idField,
  palaceName: z.string(),
  roomTitle: z.string(),
  /** The owner's name or, without one, their address. */
  inviterName: z.string(),
  role,
  status: z.enum(['pending', 'accepted']),
  isExpired: z.boolean(),
  expiresAt: z.iso.datetime(),
});
export type Invitation = z.infer<typeof invitationSchema>;
