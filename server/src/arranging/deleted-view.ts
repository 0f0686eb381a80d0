import type { DeletedMemory } from '@palace/domain';

import type { Permit } from '../access/permit';
import { isoTime } from '../infra/clock';
import { openRow } from '../infra/sealed-text';
import type { Caller } from '../services';
import { type BinEntry, daysLeftAfter } from './bin-entries';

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
    daysLeft: daysLeftAfter(deletedAt, now()),
  };
}
