import type { AccountTables } from './accounts';
import type { FileTables } from './files';
import type { JobTables } from './jobs';
import type { MemoryTables } from './memories';
import type { PalaceTables } from './palaces';
import type { PeopleTables } from './people';
import type { OutboxTables } from './outbox';
import type { AccessTables } from './access';
import type { InterviewTables } from './interviews';
import type { LegacyTables } from './legacy';
import type { ExportTables } from './export';
import type { DeletionTables } from './deletion';
import type { PasskeyTables } from './passkeys';

export type * from './passkeys';
export type * from './deletion';
export type * from './export';
export type * from './legacy';
export type * from './interviews';
export type * from './access';
export type * from './outbox';
export type * from './people';
export type * from './accounts';
export type * from './files';
export type * from './jobs';
export type * from './memories';
export type * from './palaces';

/** Times are epoch milliseconds and flags are 0 or 1, which SQLite and PostgreSQL treat alike. */
export type Tables = PasskeyTables &
  DeletionTables &
  ExportTables &
  LegacyTables &
  InterviewTables &
  AccessTables &
  OutboxTables &
  PeopleTables &
  AccountTables &
  FileTables &
  JobTables &
  MemoryTables &
  PalaceTables;
