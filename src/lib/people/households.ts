import type { Person, Relation } from '@palace/domain';

import { byAge } from './relatives';

/** Partners, or all who share some children, with those children. */
export interface Union {
  parents: string[];
  children: string[];
  arePartners: boolean;
}

export interface Kin {
  /** Each stands in one row, side by side: partners, and parents of the same child. */
  households: string[][];
  unions: Union[];
  /** Brothers and sisters of whom no parent in common is known. */
  siblings: [string, string][];
}

export function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

function unionsOf(
  eldestFirst: Person[],
  relations: Relation[],
  parentsOf: Map<string, string[]>,
): Union[] {
  const unions = new Map<string, Union>();
  function unionOf(parents: string[]): Union {
    const key = [...parents].sort().join();
    const union = unions.get(key) ?? { parents, children: [], arePartners: false };
    unions.set(key, union);
    return union;
  }
  for (const { id } of eldestFirst) {
    const parents = parentsOf.get(id);
    if (parents) unionOf(parents).children.push(id);
  }
  for (const { kind, fromPersonId, toPersonId } of relations)
    if (kind === 'partner') unionOf([fromPersonId, toPersonId]).arePartners = true;
  return [...unions.values()];
}

/** Walks from someone with the fewest partners, which puts one who remarried between both. */
function householdsOf(ids: string[], unions: Union[]): string[][] {
  const beside = new Map<string, string[]>();
  for (const { parents } of unions)
    for (const id of parents)
      for (const other of parents) if (other !== id) append(beside, id, other);
  const degreeOf = (id: string): number => new Set(beside.get(id)).size;
  const seen = new Set<string>();
  function walk(id: string): string[] {
    if (seen.has(id)) return [];
    seen.add(id);
    return [id, ...(beside.get(id) ?? []).flatMap(walk)];
  }
  return [...ids]
    .sort((a, b) => degreeOf(a) - degreeOf(b))
    .map(walk)
    .filter(members => members.length);
}

/** Leaves out all who have no family link. */
export function kinOf(people: Person[], relations: Relation[]): Kin {
  const family = relations.filter(({ kind }) => kind !== 'friend');
  const linked = new Set(family.flatMap(each => [each.fromPersonId, each.toPersonId]));
  const eldestFirst = people.filter(({ id }) => linked.has(id)).sort(byAge);
  const parentsOf = new Map<string, string[]>();
  for (const { kind, fromPersonId, toPersonId } of family)
    if (kind === 'parent') append(parentsOf, toPersonId, fromPersonId);
  const unions = unionsOf(eldestFirst, family, parentsOf);
  const siblings = family
    .filter(({ kind }) => kind === 'sibling')
    .map(({ fromPersonId, toPersonId }): [string, string] => [fromPersonId, toPersonId])
    .filter(([one, other]) => !parentsOf.get(one)?.some(id => parentsOf.get(other)?.includes(id)));
  const ids = eldestFirst.map(({ id }) => id);
  return { households: householdsOf(ids, unions), unions, siblings };
}
