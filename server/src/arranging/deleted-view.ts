import { type DeletedMemory, KEEP_DELETED_DAYS } from '@palace/domain';

import type { DeletedRow, Permit } from '../access/permit';
import { DAY_MS, isoTime } from '../infra/clock';
import { openRow } from '../infra/sealed-text';
import type { Caller } from '../services';

export function showDeleted({ now }: Caller, { key }: Permit, row: DeletedRow): DeletedMemory {
  const { title, dateValue } = openRow(key, 'memories', row);
  return {
    id: row.id,
    palaceId: row.palaceId,
    roomId: row.roomId,
    title,
    dateValue,
    deletedAt: isoTime(row.deletedAt),
    daysLeft: Math.max(1, KEEP_DELETED_DAYS - Math.floor((now() - row.deletedAt) / DAY_MS)),
  };
}
