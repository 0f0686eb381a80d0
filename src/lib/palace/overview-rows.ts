import type { Palace, Room, Wing } from '@palace/domain';

import { isOwn, roomsOf } from './sites';

export type OverviewRow = { key: string; palace: Palace; isOwner: boolean } & (
  | { kind: 'palace' }
  | { kind: 'wing'; wing: Wing }
  /** A null cell is the button that adds a room. */
  | { kind: 'rooms'; wing: Wing; cells: (Room | null)[] }
  | { kind: 'add-wing' }
);

/** The Overview as one flat list, so that only the rows on screen are drawn and fetched. */
export function overviewRows(palaces: readonly Palace[], columns: number): OverviewRow[] {
  const rows: OverviewRow[] = [];
  for (const palace of palaces) {
    const common = { palace, isOwner: isOwn(palace) };
    rows.push({ ...common, kind: 'palace', key: palace.id });
    for (const wing of palace.wings) {
      rows.push({ ...common, kind: 'wing', key: wing.id, wing });
      const all = [...roomsOf(wing), ...(common.isOwner ? [null] : [])];
      for (let start = 0; start < all.length; start += columns) {
        const cells = all.slice(start, start + columns);
        rows.push({ ...common, kind: 'rooms', key: `${wing.id}/${start}`, wing, cells });
      }
    }
    if (common.isOwner) rows.push({ ...common, kind: 'add-wing', key: `${palace.id}/add` });
  }
  return rows;
}
