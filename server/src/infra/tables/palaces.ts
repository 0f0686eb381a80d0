import type { Palace, WingTheme } from '@palace/domain';

import type { Sealed } from '../sealed-text';

export interface PalaceRow {
  id: string;
  ownerId: string;
  wrappedKey: Buffer;
  sealed: Sealed<{ name: string }>;
  status: Palace['status'];
  createdAt: number;
}

export interface WingRow {
  id: string;
  palaceId: string;
  theme: WingTheme;
  position: number;
  sealed: Sealed<{ title: string }>;
}

export interface RoomRow {
  id: string;
  palaceId: string;
  wingId: string;
  isCorridor: 0 | 1;
  position: number;
  dressing: number;
  sealed: Sealed<{ title: string }>;
}

export interface PalaceTables {
  palaces: PalaceRow;
  wings: WingRow;
  rooms: RoomRow;
}
