import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { certifyServer, makeAuthority } from '../src/lan/certificates';
import { privateAddresses } from '../src/lan/private-addresses';
import { rawRequest } from './raw-request';
import { outcome, serverForTest } from './with-server';

// Only Linux answers on all of 127/8. Elsewhere, localhost has already taken the one loopback address.
test.runIf(process.platform === 'linux')(
  'a tablet trusts the certificate once, and signs in over TLS',
  async () => {
    const server = await serverForTest({ lanAddresses: ['127.0.0.2'] });
    const {
      origins: [origin],
      certificateUrl,
      fingerprint,
    } = server.running.homeNetwork!;
    await expect(rawRequest(`${origin}/health`)).rejects.toThrow(/certificate/);
    const authority = new X509Certificate(
      (await rawRequest(certificateUrl, { rejectUnauthorized: false })).bytes,
    );
    expect(authority.fingerprint256).toBe(fingerprint);

    await server.restart();
    const tablet = { ca: authority.toString(), headers: { origin } };
    await rawRequest(`${origin}/auth/magic-link`, tablet, { email: 'oma@example.org' });
    const { link, token } = server.lastMailTo('oma@example.org');
    expect(new URL(link).origin).toBe(origin);
    const [cookie] = (await rawRequest(`${origin}/auth/magic-link/verify`, tablet, { token }))
      .headers['set-cookie']!;
    expect(cookie).toContain('Secure');
    expect(
      (await rawRequest(`${origin}/me`, { ...tablet, headers: { cookie: cookie.split(';')[0] } }))
        .status,
    ).toBe(200);

    await expect(rawRequest(`${origin.replace('https', 'http')}/health`)).rejects.toThrow();
    expect(outcome(await server.visitor.get('/health'))).toBe('200');
  },
);

test.each([
  ['192.168.1.20', true],
  ['10.1.2.3', true],
  ['study.local', true],
  ['bank.example', false],
  ['203.0.113.7', false],
])('the authority can vouch for %s: %s', async (name, isTrusted) => {
  const authority = await makeAuthority(Date.now());
  const credentials = await certifyServer(authority, [name], Date.now());
  const site = createServer(credentials, (_, response) => response.end());
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    site.close();
  });
  // Only the chain is judged here; the connection itself stays on loopback.
  const visit = rawRequest(`https://127.0.0.1:${(site.address() as AddressInfo).port}`, {
    ca: authority.cert,
    checkServerIdentity: () => undefined,
  });
  if (isTrusted) expect((await visit).status).toBe(200);
  else await expect(visit).rejects.toThrow('permitted subtree violation');
});

test('the server’s certificate has what Apple asks for', async () => {
  const { cert } = await certifyServer(
    await makeAuthority(Date.now()),
    ['192.168.1.20'],
    Date.now(),
  );
  const { subjectAltName, keyUsage, validFrom, validTo, ca } = new X509Certificate(cert);
  expect({ subjectAltName, keyUsage, ca }).toEqual({
    subjectAltName: 'IP Address:192.168.1.20',
    keyUsage: ['1.3.6.1.5.5.7.3.1'],
    ca: false,
  });
  expect((Date.parse(validTo) - Date.parse(validFrom)) / 86_400_000).toBeLessThanOrEqual(398);
});

test('only private addresses of real interfaces are served', () => {
  const having = (names: Record<string, string[]>) =>
    Object.fromEntries(
      Object.entries(names).map(([name, addresses]) => [
        name,
        addresses.map(address => ({ address })),
      ]),
    ) as any;
  const outside = {
    lo: ['127.0.0.1'],
    eth0: ['203.0.113.7', '2001:db8::1'],
    docker0: ['172.17.0.1'],
  };
  expect(() => privateAddresses(having(outside))).toThrow('not on a home network');
  expect(
    privateAddresses(having({ ...outside, eth1: ['10.0.0.4'], wlan0: ['192.168.1.20'] })),
  ).toEqual(['192.168.1.20', '10.0.0.4']);
});
