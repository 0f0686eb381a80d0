import { mayChangeMemory, mayHang, type Role } from '@palace/domain';

import { Refusal } from '../infra/refusal';

const RULES = {
  see: () => true,
  hang: mayHang,
  /** Add, rename, reorder and delete wings and rooms. */
  build: role => role === 'owner',
  /** See a room's visitors, invite, change roles and revoke. */
  invite: role => role === 'owner',
  leave: role => role !== 'owner',
  /** See, change and cancel the legacy plan. */
  bequeath: role => role === 'owner',
  change: mayChangeMemory,
  /** Erase deleted memories, whoever hung them, to make room for another. */
  thinBin: role => role === 'owner',
  /** See and change years, portraits and relations, and rename or delete people. */
  keepTree: role => role === 'owner',
  /** An original may hold a GPS position. */
  takeOriginal: (role, isAuthor) => role === 'owner' || isAuthor,
} satisfies Record<string, (role: Role, isAuthor: boolean) => boolean>;

export type Action = keyof typeof RULES;

export const may = (role: Role, action: Action, isAuthor = false): boolean =>
  RULES[action](role, isAuthor);

/** Having no role refuses every action. */
export function demand(role: Role | null, action: Action, isAuthor = false): asserts role is Role {
  if (!role) throw new Refusal('no_access', 'You have no access to this.');
  if (!may(role, action, isAuthor))
    throw new Refusal('not_allowed', 'You may see this, but not do that.');
}
