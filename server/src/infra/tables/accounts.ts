import type { Locale, User } from '@palace/domain';

import type { Sealed } from '../sealed-text';

export interface UserRow {
  id: string;
  emailHash: string;
  sealed: Sealed<{ email: string; displayName: string }>;
  locale: Locale;
  plan: User['plan'];
  usedBytes: number;
  /** Promised to uploads that are not yet memories. */
  reservedBytes: number;
  createdAt: number;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

export interface SignInRow {
  id: string;
  emailHash: string;
  networkHash: string;
  /** The link's and the code's hash, each null once it has been used. */
  tokenHash: string | null;
  codeHash: string | null;
  wrongCodes: number;
  sealed: Sealed<{ email: string; locale: Locale }>;
  createdAt: number;
}

export interface AccountTables {
  /** The server's own values, sealed with the master key. */
  secrets: { id: string; sealed: Sealed<string> };
  users: UserRow;
  sessions: SessionRow;
  signIns: SignInRow;
}
