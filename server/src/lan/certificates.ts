import 'reflect-metadata';

import { randomBytes, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';

import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';

import { DAY_MS } from '../infra/clock';
import { PRIVATE_SUBNETS } from './private-addresses';

/** Both in PEM. */
export interface Credentials {
  cert: string;
  key: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_LIFE_MS = 3650 * DAY_MS;
/** Apple refuses a server's certificate that lasts over 825 days. A new one is made at every start. */
const SERVER_LIFE_MS = 397 * DAY_MS;

const newKeys = (): Promise<webcrypto.CryptoKeyPair> =>
  webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

/** Backdated, for a tablet whose clock is behind. */
const validity = (now: number, lifeMs: number): { notBefore: Date; notAfter: Date } => ({
  notBefore: new Date(now - DAY_MS),
  notAfter: new Date(now - DAY_MS + lifeMs),
});

async function asPem(
  certificate: x509.X509Certificate,
  key: webcrypto.CryptoKey,
): Promise<Credentials> {
  const pkcs8 = await webcrypto.subtle.exportKey('pkcs8', key);
  return { cert: certificate.toString('pem'), key: x509.PemConverter.encode(pkcs8, 'PRIVATE KEY') };
}

/** A device that trusts the authority trusts it for private addresses and .local names, and for no web site. */
function homeOnly(): x509.Extension {
  const names = [
    { dNSName: 'local' },
    ...[...PRIVATE_SUBNETS, '127.0.0.0/8'].map(iPAddress => ({ iPAddress })),
  ];
  const permittedSubtrees = new GeneralSubtrees(
    names.map(name => new GeneralSubtree({ base: new GeneralName(name) })),
  );
  return new x509.Extension(
    id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new NameConstraints({ permittedSubtrees })),
  );
}

const serversOnly = (): x509.Extension =>
  new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

/** iOS and Android let a user trust an authority, but not a lone self-signed certificate. */
export async function makeAuthority(now: number): Promise<Credentials> {
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    // The suffix tells two palaces apart in a device's list.
    name: `CN=Family Memory Palace ${randomBytes(2).toString('hex').toUpperCase()}`,
    ...validity(now, AUTHORITY_LIFE_MS),
    signingAlgorithm: ALGORITHM,
    keys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      serversOnly(),
      homeOnly(),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return asPem(certificate, keys.privateKey);
}

export async function certifyServer(
  authority: Credentials,
  names: string[],
  now: number,
): Promise<Credentials> {
  const issuer = new x509.X509Certificate(authority.cert);
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Family Memory Palace server',
    issuer: issuer.subjectName,
    ...validity(now, SERVER_LIFE_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: await webcrypto.subtle.importKey(
      'pkcs8',
      x509.PemConverter.decodeFirst(authority.key),
      ALGORITHM,
      false,
      ['sign'],
    ),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      serversOnly(),
      new x509.SubjectAlternativeNameExtension(
        names.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return asPem(certificate, keys.privateKey);
}
