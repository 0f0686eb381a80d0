import { type Person, personNameField, yearField } from '@palace/domain';
import { z } from 'zod';

const typedYear = z
  .string()
  .trim()
  .regex(/^(\d{4})?$/, 'bad_year')
  .transform(typed => (typed ? Number(typed) : null))
  .refine(
    year =>
      year === null || (yearField.safeParse(year).success && year <= new Date().getFullYear()),
    'bad_year',
  );

export const personDraftSchema = z
  .object({ name: personNameField, birthYear: typedYear, deathYear: typedYear })
  .refine(({ birthYear, deathYear }) => !birthYear || !deathYear || birthYear <= deathYear, {
    path: ['deathYear'],
    message: 'years_reversed',
  });

export const personDraftOf = (person?: Person): z.input<typeof personDraftSchema> => ({
  name: person?.name ?? '',
  birthYear: String(person?.birthYear ?? ''),
  deathYear: String(person?.deathYear ?? ''),
});
