import type { NewPasskeyInput, PasskeyProofInput, PasskeyTerms } from '@palace/domain';

export type NoPasskey = 'cancelled' | 'passkey_exists' | 'passkey_failed';

/** `options` are the server's. */
export interface Authenticator {
  worksWith(terms: PasskeyTerms): boolean;
  make(options: unknown): Promise<NewPasskeyInput['credential'] | NoPasskey>;
  prove(options: unknown): Promise<PasskeyProofInput['credential'] | NoPasskey>;
}
