import type { DeletedMemory } from '@palace/domain';

import type { Permit } from '../access/permit';
import { isoTime } from '../infra/clock';
import { openRow } from '../infra/sealed-text';
import type { Caller } from '../services';
import { type BinEntry, daysLeftAfter } from './bin-entries';

function describe(
  key: Buffer,
  { memory, file, person }: BinEntry,
): Omit<DeletedMemory, 'id' | 'deletedAt' | 'daysLeft'> {
  if (person) {
    const title = openRow(key, 'people', person).name;
    return { kind: 'portrait', palaceId: person.palaceId, roomId: null, title, dateValue: null };
  }
  const { title, dateValue } = openRow(key, 'memories', memory);
  const { palaceId, roomId } = memory;
  return { kind: file?.kind ?? 'memory', palaceId, roomId, title, dateValue };
}

export function showDeleted({ now }: Caller, { key }: Permit, entry: BinEntry): DeletedMemory {
  const { id, deletedAt } = entry;
  return {
    id,
    ...describe(key, entry),
    deletedAt: isoTime(deletedAt),
    daysLeft: daysLeftAfter(deletedAt, now()),
  };
}
