import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_KEY = 0x40;

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encode = (data: Uint8Array) => Buffer.from(data).toString('base64url');

/** One passkey, on a device that sees the server at `home`. Like most phones, it keeps no counter. */
export function newAuthenticator(home: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const id = encode(rawId);
  const clientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const head = (rpId: string, flags: number) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    make({ ceremonyId, options }, origin = home) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const key = new Map<number, any>([
        [1, 2],
        [3, -7],
        [-1, 1],
      ]);
      key.set(-2, Buffer.from(x!, 'base64url')).set(-3, Buffer.from(y!, 'base64url'));
      const authData = Buffer.concat([
        head(options.rp.id, PRESENT | VERIFIED | HAS_KEY),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        isoCBOR.encode(key),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const response = {
        clientDataJSON: encode(clientData('webauthn.create', options.challenge, origin)),
        attestationObject: encode(isoCBOR.encode(attestation)),
      };
      return { ceremonyId, credential: { id, response } };
    },

    prove({ ceremonyId, options }, { origin = home, rpId = options.rpId, isUnlocked = true } = {}) {
      const client = clientData('webauthn.get', options.challenge, origin);
      const data = head(rpId, PRESENT | (isUnlocked ? VERIFIED : 0));
      const response = {
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature: encode(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey)),
      };
      return { ceremonyId, credential: { id, response } };
    },
  };
}
