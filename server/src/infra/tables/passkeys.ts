import type { Sealed } from '../sealed-text';

export interface PasskeyRow {
  id: string;
  userId: string;
  credentialId: string;
  /** Sealed with its user, so that writing to the database cannot plant a key or move one. */
  sealed: Sealed<{ userId: string; publicKey: string }>;
  counter: number;
  createdAt: number;
  lastUsedAt: number | null;
}

export interface PasskeyTables {
  passkeys: PasskeyRow;
  /** With a user it is for adding a passkey, and without for signing in. */
  passkeyChallenges: { id: string; userId: string | null; challenge: string; expiresAt: number };
}
