import { createHmac, randomBytes } from 'node:crypto';

import { deriveKey, KEY_BYTES } from './aes-gcm';
import { openBytes, sealBytes } from './sealed-text';

/** Everything that the master key is used for, each use under a key of its own. */
export class Keyring {
  /** Seals what belongs to no palace: accounts, sign-ins and the server's secrets. */
  readonly serverKey: Buffer;
  private readonly wrappingKey: Buffer;
  private readonly lookupKey: Buffer;

  constructor(masterKey: Buffer) {
    this.serverKey = deriveKey(masterKey, 'server');
    this.wrappingKey = deriveKey(masterKey, 'wrapping');
    this.lookupKey = deriveKey(masterKey, 'lookup');
  }

  newPalaceKey(palaceId: string): { key: Buffer; wrappedKey: Buffer } {
    const key = randomBytes(KEY_BYTES);
    return { key, wrappedKey: sealBytes(this.wrappingKey, palaceId, key) };
  }

  palaceKey(palace: { id: string; wrappedKey: Buffer }): Buffer {
    return openBytes(this.wrappingKey, palace.id, palace.wrappedKey);
  }

  /** Lets a row be found by a value that it must not reveal. */
  lookupHash(
    kind: 'email' | 'network' | 'link' | 'code' | 'session' | 'invite',
    value: string,
  ): string {
    return createHmac('sha256', this.lookupKey).update(`${kind}:${value}`).digest('base64url');
  }
}
