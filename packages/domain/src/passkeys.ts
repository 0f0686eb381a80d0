import { z } from 'zod';

import { idField } from './fields';

export const passkeySchema = z.object({
  id: idField,
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyTermsSchema = z.object({
  /** The host name that passkeys are bound to. An IP address can have none. */
  relyingParty: z.string().nullable(),
  /** The phone apps that the server vouches for. */
  phones: z.array(z.enum(['android', 'ios'])),
});
export type PasskeyTerms = z.infer<typeof passkeyTermsSchema>;

/** The reply to a begin call. `options` are WebAuthn's, as JSON. */
export interface Ceremony<Options = unknown> {
  ceremonyId: string;
  options: Options;
}

const encoded = z.string().max(32_000);
/** WebAuthn allows 1023 bytes. */
const credentialId = z.string().min(1).max(1364);

export const newPasskeyInput = z.object({
  ceremonyId: idField,
  credential: z.object({
    id: credentialId,
    response: z.object({ clientDataJSON: encoded, attestationObject: encoded }),
  }),
});
export type NewPasskeyInput = z.infer<typeof newPasskeyInput>;

export const passkeyProofInput = z.object({
  ceremonyId: idField,
  credential: z.object({
    id: credentialId,
    response: z.object({ clientDataJSON: encoded, authenticatorData: encoded, signature: encoded }),
  }),
});
export type PasskeyProofInput = z.infer<typeof passkeyProofInput>;
