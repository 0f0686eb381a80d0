import { z } from 'zod';

import { idField } from './fields';
import { DUPLICATES_PER_QUESTION } from './limits';

export const duplicatesInput = z.object({
  palaceId: idField,
  files: z
    .object({
      bytes: z.int().min(0),
      sha256: z
        .string()
        .toLowerCase()
        .regex(/^[0-9a-f]{64}$/, 'A SHA-256 is 64 hexadecimal digits.')
        .optional(),
    })
    .array()
    .max(DUPLICATES_PER_QUESTION),
});
export type DuplicatesInput = z.infer<typeof duplicatesInput>;

/** One for each file, in the order asked. `same_size` asks for the file's hash. */
export const duplicateVerdictSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('new') }),
  z.object({ status: z.literal('same_size') }),
  z.object({ status: z.literal('hung'), memoryId: idField }),
]);
export type DuplicateVerdict = z.infer<typeof duplicateVerdictSchema>;
