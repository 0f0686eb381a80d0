import { expect, test } from 'vitest';

import { MINUTE_MS } from '../src/infra/clock';
import { readConfig } from '../src/infra/config';
import { newAuthenticator } from './authenticator';
import { client, must } from './client';
import type { PalaceServer } from './palace-server';
import { rawRequest } from './raw-request';
import { outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();

async function withPasskey(at: PalaceServer = server, origin = at.url) {
  const user = await at.signIn();
  const device = newAuthenticator(origin);
  const passkey = must(
    await user.post('/passkeys/finish', device.make(must(await user.post('/passkeys/begin')))),
  );
  const begin = async () => must(await at.visitor.post('/auth/passkey/begin'));
  const finish = (proof: object) => at.visitor.post('/auth/passkey/finish', proof);
  const signIn = async (how?: object) => finish(device.prove(await begin(), how));
  return { user, device, passkey, begin, finish, signIn };
}

test('a passkey signs in with no address, and its owner is mailed that it was added', async () => {
  const { user, passkey, begin, signIn } = await withPasskey();
  expect((await begin()).options.allowCredentials).toBeUndefined();
  const reply = await signIn();
  expect(must(await client(server.url, must(reply).token).get('/me')).id).toBe(user.user.id);
  expect(reply.headers.getSetCookie()[0]).toContain('HttpOnly');
  expect(must(await user.get('/passkeys'))).toEqual([
    { ...passkey, lastUsedAt: expect.any(String) },
  ]);
  await server.skipAhead(0);
  const mails = server.printed.filter(text => text.includes(`To: ${user.user.email}\n`));
  expect(mails.at(-1)).toContain(`${server.url}/app/passkeys`);
});

test('a challenge works once, for ten minutes, and for its own ceremony', async () => {
  const { user, device, begin, finish } = await withPasskey();
  const proof = device.prove(await begin());
  const both = await Promise.all([finish(proof), finish(proof)]);
  expect(both.map(outcome).sort()).toEqual(['200', '400 passkey_failed']);
  const { ceremonyId } = await begin();
  expect(outcome(await finish({ ...proof, ceremonyId }))).toBe('400 passkey_failed');

  const adding = must(await user.post('/passkeys/begin'));
  expect(outcome(await finish(device.prove(adding, { rpId: 'localhost' })))).toBe(
    '400 passkey_failed',
  );

  const [soon, late] = [await begin(), await begin()];
  await server.skipAhead(9 * MINUTE_MS);
  expect(outcome(await finish(device.prove(soon)))).toBe('200');
  await server.skipAhead(MINUTE_MS);
  expect(outcome(await finish(device.prove(late)))).toBe('400 passkey_failed');
});

test('another origin, another site, a locked device, another key and noise are refused', async () => {
  const { user, device, begin, finish, signIn } = await withPasskey();
  for (const how of [
    { origin: 'https://elsewhere.example' },
    { origin: 'http://localhost:1' },
    { rpId: 'elsewhere.example' },
    { isUnlocked: false },
  ])
    expect(outcome(await signIn(how)), JSON.stringify(how)).toBe('400 passkey_failed');

  const other = newAuthenticator(server.url);
  for (const spoil of [
    ceremony => other.prove(ceremony).credential.response,
    () => ({ clientDataJSON: '?', authenticatorData: '', signature: '' }),
  ]) {
    const ceremony = await begin();
    const proof = device.prove(ceremony);
    proof.credential.response = spoil(ceremony);
    expect(outcome(await finish(proof))).toBe('400 passkey_failed');
  }

  const made = other.make(must(await user.post('/passkeys/begin')), 'https://elsewhere.example');
  expect(outcome(await user.post('/passkeys/finish', made))).toBe('400 passkey_failed');
});

test('a removed passkey opens nothing, and neither does the session that it began', async () => {
  const { user, passkey, signIn } = await withPasskey();
  const opened = client(server.url, must(await signIn()).token);
  must(await user.delete(`/passkeys/${passkey.id}`));
  expect(outcome(await signIn())).toBe('400 passkey_unknown');
  expect(outcome(await opened.get('/me'))).toBe('401 signed_out');
  expect(must(await user.get('/passkeys'))).toEqual([]);
});

test('nobody sees, removes, claims or finishes the passkey of another', async () => {
  const { user, device, passkey, signIn } = await withPasskey();
  const other = await server.signIn();
  expect(must(await other.get('/passkeys'))).toEqual([]);
  await other.delete(`/passkeys/${passkey.id}`);
  const claim = device.make(must(await other.post('/passkeys/begin')));
  expect(outcome(await other.post('/passkeys/finish', claim))).toBe('409 passkey_exists');
  const made = newAuthenticator(server.url).make(must(await user.post('/passkeys/begin')));
  expect(outcome(await server.visitor.post('/passkeys/finish', made))).toBe('401 signed_out');
  expect(outcome(await other.post('/passkeys/finish', made))).toBe('400 passkey_failed');
  expect(must(await signIn()).user.id).toBe(user.user.id);
});

test('an account has 20 passkeys, and a caller 60 challenges a minute', async () => {
  const own = await serverForTest();
  const user = await own.signIn();
  const outcomes = [];
  const begun = await Promise.all(Array.from({ length: 21 }, () => user.post('/passkeys/begin')));
  for (const reply of begun)
    outcomes.push(
      outcome(await user.post('/passkeys/finish', newAuthenticator(own.url).make(must(reply)))),
    );
  expect(outcomes).toEqual([...Array(20).fill('201'), '409 too_many_passkeys']);
  expect(outcome(await user.post('/passkeys/begin'))).toBe('409 too_many_passkeys');

  const asked = await Promise.all(
    Array.from({ length: 61 }, () => own.visitor.post('/auth/passkey/begin')),
  );
  expect(asked.map(outcome).sort()).toEqual([...Array(60).fill('200'), '429 rate_limited']);
});

test('a public server takes its name from its setting, and vouches for the phone apps', async () => {
  const print = Buffer.alloc(32, 0xfb);
  const PUBLIC_URL = 'https://palace.example.org';
  const env = {
    PUBLIC_URL,
    ANDROID_CERT_SHA256: print.toString('hex'),
    APPLE_TEAM_ID: 'a1b2c3d4e5',
    PHONE_APP_ID: 'org.example.palace',
  };
  const own = await serverForTest({ env });
  const read = async (path: string) =>
    must(await own.visitor.get(path, { 'x-forwarded-host': 'localhost' }));
  expect(await read('/auth/passkey')).toEqual({
    relyingParty: 'palace.example.org',
    phones: ['android', 'ios'],
  });
  const apps = ['A1B2C3D4E5.org.example.palace'];
  expect(await read('/.well-known/apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs: apps, components: [{ '/': '/app/*' }] }] },
    webcredentials: { apps },
  });
  const [{ target }] = await read('/.well-known/assetlinks.json');
  expect(target.package_name).toBe('org.example.palace');
  expect(target.sha256_cert_fingerprints).toEqual([Array(32).fill('FB').join(':')]);

  const { signIn } = await withPasskey(own, PUBLIC_URL);
  const asApp = (hash: Buffer) =>
    signIn({ origin: `android:apk-key-hash:${hash.toString('base64url')}` });
  expect(outcome(await asApp(print))).toBe('200');
  expect(outcome(await asApp(Buffer.alloc(32)))).toBe('400 passkey_failed');
  expect(outcome(await signIn({ origin: own.url }))).toBe('400 passkey_failed');
  expect(() => readConfig({ ANDROID_CERT_SHA256: 'AB:CD' }, '')).toThrow(/ANDROID_CERT_SHA256/);
});

// Only Linux answers on all of 127/8.
test.runIf(process.platform === 'linux')(
  'an address on the home network has no passkeys',
  async () => {
    const own = await serverForTest({ lanAddresses: ['127.0.0.2'] });
    const [origin] = own.running.homeNetwork!.origins;
    const { bytes } = await rawRequest(`${origin}/auth/passkey`, { rejectUnauthorized: false });
    expect(JSON.parse(bytes.toString())).toEqual({ relyingParty: null, phones: [] });
  },
);
