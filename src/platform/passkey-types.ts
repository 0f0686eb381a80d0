import type { NewPasskeyInput, PasskeyProofInput, PasskeyTerms } from '@palace/domain';

/** `options` are the server's. Making and using give null when the user cancels. */
export interface Authenticator {
  worksWith(terms: PasskeyTerms): boolean;
  make(options: unknown): Promise<NewPasskeyInput['credential'] | null>;
  prove(options: unknown): Promise<PasskeyProofInput['credential'] | null>;
}
