import type { Mail } from '@palace/locales/mail';

import type { Sealed } from '../sealed-text';

export interface OutboxRow {
  id: string;
  /** Whose doing the mail is. */
  userId: string;
  /** Of its reader. */
  emailHash: string;
  sealed: Sealed<{ to: string; mail: Mail }>;
  createdAt: number;
}

export interface OutboxTables {
  outbox: OutboxRow;
}
