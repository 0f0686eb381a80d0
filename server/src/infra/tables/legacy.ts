import type { LegacyPlanInput, LegacyState } from '@palace/domain';

import type { Sealed } from '../sealed-text';

export interface LegacyText extends LegacyPlanInput {
  /** The palace's name when it passed. What the heir calls it later is none of the verifier's business. */
  passedAs?: string;
}

/** A palace has at most one that is not transferred. */
export interface LegacyPlanRow extends LegacyState {
  id: string;
  palaceId: string;
  ownerId: string;
  verifierHash: string | null;
  /** When the owner's latest mail was sent or printed. */
  warnedAt: number | null;
  /** When the server last saw that the owner could object. */
  watchedAt: number | null;
  /** With the palace's key. */
  sealed: Sealed<LegacyText>;
}

export type LegacyPart = 'verifier' | 'heir';

export interface LegacyTables {
  legacyPlans: LegacyPlanRow;
  /** Who has been told of their part, so that nobody is told twice. */
  legacyNamings: { planId: string; emailHash: string; part: LegacyPart; createdAt: number };
}
