import { type NamedPerson, nameKey, plainText, searchTerms } from '@palace/domain';

export const bearsName = (person: NamedPerson, typed: string): boolean =>
  nameKey(person.name) === nameKey(typed);

/** Ignores case and accents. The very name comes first, then names that begin like it. */
export function findPeople<Named extends NamedPerson>(people: Named[], typed: string): Named[] {
  const terms = searchTerms(typed);
  if (!typed.trim()) return people;
  return people
    .map(person => ({ person, plain: plainText(person.name) }))
    .filter(({ plain }) => terms.every(term => plain.includes(term)))
    .map(({ person, plain }) => ({
      person,
      rank: 2 * Number(bearsName(person, typed)) + Number(plain.startsWith(terms[0])),
    }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ person }) => person);
}
