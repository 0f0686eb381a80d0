export type LegacyLetter =
  // To those who are named.
  | 'verifier'
  | 'heir'
  // To the owner, once the verifier has confirmed.
  | 'warning'
  | 'reminder'
  // To the verifier, when the owner objects.
  | 'stopped'
  // At the handover: to the first heir, the other heirs, the verifier and the former owner.
  | 'inherited'
  | 'shared'
  | 'completed'
  | 'passed';

type Blanks = Record<'name' | 'owner' | 'palace' | 'verifier' | 'firstHeir' | 'date', string> & {
  days: number;
};

export interface LegacyMailText {
  view: string;
  open: string;
  object: string;
  /** Each is a subject, and then its paragraphs. */
  letters(blanks: Blanks): Record<LegacyLetter, string[]>;
}
