import type { Access, VisitorRole } from '@palace/domain';

import type { Sealed } from '../sealed-text';

export interface AccessRow {
  id: string;
  palaceId: string;
  roomId: string;
  /** Null for a QR invitation, until it is accepted. */
  emailHash: string | null;
  /** Only a QR invitation has a secret. An e-mailed one is opened by signing in with its address. */
  tokenHash: string | null;
  /** Set exactly while it is accepted, so this column alone tells who may enter. */
  userId: string | null;
  role: VisitorRole;
  status: Access['status'];
  /** Counts only while it is pending. */
  expiresAt: number;
  createdAt: number;
  /** With the palace's key. */
  sealed: Sealed<{ email: string | null; token: string }>;
}

export interface AccessTables {
  access: AccessRow;
  /** The last day's invitations, for the rate limits. Deleting a room does not erase them. */
  sentInvites: { userId: string; mailedToHash: string | null; createdAt: number };
}
