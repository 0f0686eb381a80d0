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
  /** In the bin. Each shares its id with the file. */
  replacedPortraits: { id: string; personId: string; bytes: number; deletedAt: number };
  tags: { memoryId: string; personId: string };
  relations: RelationRow;
}
