import type { Relation } from '@palace/domain';

import { Refusal } from '../infra/refusal';

type Link = Pick<Relation, 'fromPersonId' | 'toPersonId' | 'kind'>;

const joins = ({ fromPersonId, toPersonId }: Link, one: string, other: string): boolean =>
  (fromPersonId === one && toPersonId === other) || (fromPersonId === other && toPersonId === one);

export const isSameLink = (a: Link, b: Link): boolean =>
  a.kind === b.kind &&
  joins(a, b.fromPersonId, b.toPersonId) &&
  (a.kind !== 'parent' || a.fromPersonId === b.fromPersonId);

/** The person and all their ancestors or, going `down`, all their descendants. */
function lineOf(links: Link[], personId: string, way: 'up' | 'down'): Set<string> {
  const next = new Map<string, string[]>();
  for (const { kind, fromPersonId: parent, toPersonId: child } of links) {
    if (kind !== 'parent') continue;
    const [near, far] = way === 'up' ? [child, parent] : [parent, child];
    if (!next.get(near)?.push(far)) next.set(near, [far]);
  }
  const line = new Set([personId]);
  // A set's loop also visits what is added during it.
  for (const id of line) next.get(id)?.forEach(far => line.add(far));
  return line;
}

const isOneGeneration = ({ kind }: Link): boolean => kind === 'partner' || kind === 'sibling';

/** Refuses what can't be so. More than two parents can, with adoption or a step-parent. */
export function demandPossible(links: Link[], link: Link): void {
  const { fromPersonId: from, toPersonId: to, kind } = link;
  if (from === to) throw new Refusal('relation_self', 'Nobody is their own relative.');
  if (kind === 'friend') return;
  const [above, below] = [lineOf(links, from, 'up'), lineOf(links, to, 'down')];
  if (kind === 'parent' && above.has(to))
    throw new Refusal('relation_cycle', 'That would make someone their own ancestor.');

  const spansBoth = ({ fromPersonId: one, toPersonId: other }: Link): boolean =>
    (above.has(one) && below.has(other)) || (above.has(other) && below.has(one));
  const isContradicted =
    kind === 'parent'
      ? links.some(each => isOneGeneration(each) && spansBoth(each))
      : above.has(to) ||
        lineOf(links, to, 'up').has(from) ||
        links.some(each => isOneGeneration(each) && joins(each, from, to));
  if (isContradicted)
    throw new Refusal(
      'relation_conflict',
      'They are already related in a way that rules this out.',
    );
}
