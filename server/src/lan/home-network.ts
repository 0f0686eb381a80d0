import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { hostname } from 'node:os';

import type { Api } from '../http/api';
import { openRow, sealRow } from '../infra/sealed-text';
import type { Services } from '../services';
import { certifyServer, type Credentials, makeAuthority } from './certificates';

export interface HomeNetwork {
  /** The likeliest first. */
  origins: string[];
  certificateUrl: string;
  /** The authority's SHA-256, to compare with what a device shows. */
  fingerprint: string;
}

const AUTHORITY_ID = 'home-network-authority';
const CERTIFICATE_PATH = '/certificate.crt';

/** Made once and kept sealed, so a device trusts it once, whatever address the router gives us next. */
async function ownAuthority(services: Services): Promise<Credentials> {
  const { db, keyring, now } = services;
  const kept = await db
    .selectFrom('secrets')
    .selectAll()
    .where('id', '=', AUTHORITY_ID)
    .executeTakeFirst();
  if (kept) return JSON.parse(openRow(keyring.serverKey, 'secrets', kept));
  const authority = await makeAuthority(now());
  await db
    .insertInto('secrets')
    .values({
      id: AUTHORITY_ID,
      sealed: sealRow(keyring.serverKey, 'secrets', AUTHORITY_ID, JSON.stringify(authority)),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return ownAuthority(services);
}

/** The name that this computer has on networks with mDNS. */
function localNames(): string[] {
  const [name] = hostname().toLowerCase().split('.');
  return /^[a-z\d][a-z\d-]*$/.test(name) ? [`${name}.local`] : [];
}

/** Serves the same app over TLS on each address, at the port that localhost has. Call it before the app listens. */
export async function prepareHomeNetwork(
  app: Api,
  services: Services,
  addresses: string[],
): Promise<{ listen(port: number): Promise<HomeNetwork> }> {
  const authority = await ownAuthority(services);
  const certificate = new X509Certificate(authority.cert);
  const names = [...addresses, ...localNames()];
  const credentials = await certifyServer(authority, names, services.now());
  const servers = addresses.map(() =>
    createServer(credentials, app.routing).setTimeout(app.server.timeout),
  );

  app.get(CERTIFICATE_PATH, { config: { isPublic: true } }, (_, reply) =>
    reply.type('application/x-x509-ca-cert').send(certificate.raw),
  );
  app.addHook('preClose', async () =>
    servers.forEach(server => server.close().closeAllConnections()),
  );

  return {
    async listen(port) {
      await Promise.all(
        servers.map((server, index) => once(server.listen(port, addresses[index]), 'listening')),
      );
      const origins = names.map(name => new URL(`https://${name}:${port}`).origin);
      return {
        origins,
        certificateUrl: origins[0] + CERTIFICATE_PATH,
        fingerprint: certificate.fingerprint256,
      };
    },
  };
}
