import { type DeletedMemory, KEEP_DELETED_DAYS } from '@palace/domain';

import type { Permit } from '../access/permit';
import { DAY_MS, isoTime } from '../infra/clock';
import { openRow } from '../infra/sealed-text';
import type { Caller } from '../services';
import type { BinEntry } from './bin-entries';

export function showDeleted({ now }: Caller, { key }: Permit, entry: BinEntry): DeletedMemory {
  const { id, deletedAt, memory, file } = entry;
  const { title, dateValue } = openRow(key, 'memories', memory);
  return {
    id,
    kind: file?.kind ?? 'memory',
    palaceId: memory.palaceId,
    roomId: memory.roomId,
    title,
    dateValue,
    deletedAt: isoTime(deletedAt),
    daysLeft: Math.max(1, KEEP_DELETED_DAYS - Math.floor((now() - deletedAt) / DAY_MS)),
  };
}
