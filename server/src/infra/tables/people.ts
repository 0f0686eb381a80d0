import type { Relation } from '@palace/domain';

import type { Sealed } from '../sealed-text';

export interface PersonText {
  name: string;
  birthYear: number | null;
  deathYear: number | null;
}

export interface PersonRow {
  id: string;
  palaceId: string;
  portraitFileId: string | null;
  /** Counted in the quota. */
  portraitBytes: number;
  createdAt: number;
  sealed: Sealed<PersonText>;
}

export type RelationRow = Relation & { createdAt: number };

export interface PeopleTables {
  people: PersonRow;
  tags: { memoryId: string; personId: string };
  relations: RelationRow;
}
