export const DISPUTE_DAYS = 30;
/** The last days before a handover, which count only while the owner could have objected. */
export const WATCHED_DAYS = 7;
export const MOST_HEIRS = 10;

const ONE_DAY_MS = 86_400_000;

export const LEGACY_STATUSES = [
  'draft',
  'active',
  'confirmed',
  'transferred',
  'cancelled',
] as const;
export type LegacyStatus = (typeof LEGACY_STATUSES)[number];

export interface LegacyState {
  status: LegacyStatus;
  confirmedAt: number | null;
  /** Null until a mail server has taken the owner's mail. */
  disputeEndsAt: number | null;
}

export type LegacyRole = 'owner' | 'verifier' | 'heir' | 'server';

export type LegacyAction =
  | { type: 'save'; hasVerifier: boolean; heirCount: number }
  | { type: 'cancel' }
  /** A new sign-in, or "I am still here". */
  | { type: 'object' }
  | { type: 'confirm'; at: number }
  /** A mail server has taken a mail to the owner. */
  | { type: 'warn'; at: number }
  /** The server, or its mail, is back after being down. */
  | { type: 'resume'; downSince: number; at: number }
  | { type: 'hand-over'; at: number };

const ACTED_BY: Record<LegacyAction['type'], LegacyRole> = {
  save: 'owner',
  cancel: 'owner',
  object: 'owner',
  confirm: 'verifier',
  warn: 'server',
  resume: 'server',
  'hand-over': 'server',
};

const resting = (status: LegacyStatus): LegacyState => ({
  status,
  confirmedAt: null,
  disputeEndsAt: null,
});

export const NEW_LEGACY = resting('draft');

/** The state after an action, or null where that role can't do that now. */
export function stepLegacy(
  { status, confirmedAt, disputeEndsAt }: LegacyState,
  action: LegacyAction,
  role: LegacyRole,
): LegacyState | null {
  if (role !== ACTED_BY[action.type] || status === 'transferred') return null;
  const state = { status, confirmedAt, disputeEndsAt };
  const isConfirmed = status === 'confirmed';

  switch (action.type) {
    case 'save':
      return resting(action.hasVerifier && action.heirCount > 0 ? 'active' : 'draft');
    case 'cancel':
      return resting('cancelled');
    case 'object':
      return isConfirmed ? resting('active') : null;
    case 'confirm':
      if (isConfirmed) return state;
      return status === 'active' ? { ...resting('confirmed'), confirmedAt: action.at } : null;
    case 'warn':
      if (!isConfirmed) return null;
      return { ...state, disputeEndsAt: disputeEndsAt ?? action.at + DISPUTE_DAYS * ONE_DAY_MS };
    case 'resume': {
      if (disputeEndsAt === null) return null;
      const owedMs = Math.min(disputeEndsAt - action.downSince, WATCHED_DAYS * ONE_DAY_MS);
      return { ...state, disputeEndsAt: Math.max(disputeEndsAt, action.at + owedMs) };
    }
    case 'hand-over':
      if (disputeEndsAt === null || action.at < disputeEndsAt) return null;
      return { ...state, status: 'transferred' };
  }
}
