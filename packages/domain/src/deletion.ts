import { z } from 'zod';

import { idField } from './fields';

const typedField = z.string().max(1000);

export const deletionInput = z.object({
  /** The name of each palace owned, in any order, or the address where there is none. */
  confirm: z.union([typedField, z.array(typedField)]),
  /** What was added to other people's palaces stays there, without a name. */
  leaveToFamily: z.boolean().default(false),
});
export type DeletionInput = z.infer<typeof deletionInput>;

/** What deleting the account would take away. Memories in Recently deleted are not counted. */
export const deletionOutlookSchema = z.object({
  palaces: z.array(
    z.object({
      id: idField,
      name: z.string(),
      memories: z.number(),
      people: z.number(),
      interviews: z.number(),
      visitors: z.number(),
    }),
  ),
  contributedMemories: z.number(),
  handedOnPalaces: z.number(),
});
export type DeletionOutlook = z.infer<typeof deletionOutlookSchema>;

/** Keyboards choose the case, the spaces and the shape of quotes by themselves. Accents count. */
const asTyped = (text: string): string =>
  text
    .toLowerCase()
    .toUpperCase()
    .normalize()
    .replace(/\s/g, '')
    .replace(/[‘’‚‛ʼ]/g, "'")
    .replace(/[“”„‟«»]/g, '"');

/** True if each of `asked` was typed, and nothing else. */
export function confirmsDeletion(typed: string[], asked: string[]): boolean {
  const [given, wanted] = [typed, asked].map(texts => texts.map(asTyped).sort());
  return given.length === wanted.length && given.every((text, index) => text === wanted[index]);
}
