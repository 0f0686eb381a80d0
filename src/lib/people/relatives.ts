import type { Person, Relation, RelationInput } from '@palace/domain';

export type Kinship = RelationInput['kind'];

export const KINSHIPS: Kinship[] = ['parent', 'partner', 'sibling', 'child', 'friend'];

export interface Relative {
  relationId: string;
  person: Person;
  /** What they are to the one whose relative they are. */
  kind: Kinship;
}

/** The eldest first, then those with no year, as they were. */
export const byAge = (a: Person, b: Person): number =>
  (a.birthYear ?? 9999) - (b.birthYear ?? 9999);

export function relativesOf(personId: string, people: Person[], relations: Relation[]): Relative[] {
  return relations
    .filter(({ fromPersonId, toPersonId }) => [fromPersonId, toPersonId].includes(personId))
    .flatMap(({ id, fromPersonId, toPersonId, kind }): Relative[] => {
      const isFrom = fromPersonId === personId;
      const person = people.find(each => each.id === (isFrom ? toPersonId : fromPersonId));
      if (!person) return [];
      return [{ relationId: id, person, kind: isFrom && kind === 'parent' ? 'child' : kind }];
    })
    .sort(
      (a, b) => KINSHIPS.indexOf(a.kind) - KINSHIPS.indexOf(b.kind) || byAge(a.person, b.person),
    );
}
