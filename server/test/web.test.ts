import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { rawRequest } from './raw-request';
import { newOwner, outcome, serverForFile, serverForTest } from './with-server';

const PAGE = '<!doctype html><title>Palace</title>';
const SCRIPT = 'export const palace = 1;';

const folder = await mkdtemp(join(tmpdir(), 'palace-web-'));
afterAll(() => rm(folder, { recursive: true }));
await mkdir(join(folder, 'web/assets'), { recursive: true });
for (const [name, bytes] of Object.entries({
  'outside.txt': 'private',
  'web/index.html': PAGE,
  'web/assets/app-1a2b.js': SCRIPT,
  'web/assets/app-1a2b.js.br': brotliCompressSync(SCRIPT),
})) {
  await writeFile(join(folder, name), bytes);
}
const server = await serverForFile({ env: { PALACE_WEB_DIR: join(folder, 'web') } });
const { visitor } = server;

test('refuses a foreign Host, and puts none in a link', async () => {
  const { cookie } = await server.signIn();
  for (const path of ['/me', '/app/', '/health']) {
    expect(
      (await rawRequest(server.url + path, { headers: { cookie, host: 'other.example' } })).status,
    ).toBe(403);
  }
  await rawRequest(
    `${server.url}/auth/magic-link`,
    { headers: { host: 'localhost:1' } },
    { email: 'anna@example.org' },
  );
  expect(new URL(server.lastMailTo('anna@example.org').link).origin).toBe(server.url);
});

test('another site can’t write with the cookie, or read a reply', async () => {
  const { cookie } = await server.signIn();
  const write = (headers: object) =>
    visitor.send('PATCH', '/me', { displayName: 'Anna' }, { cookie, ...headers });
  for (const headers of [
    { origin: 'https://other.example' },
    { origin: 'http://localhost:1' },
    { origin: 'null' },
    { 'sec-fetch-site': 'same-site' },
    { 'sec-fetch-site': 'cross-site' },
  ]) {
    expect(outcome(await write(headers))).toBe('403 not_allowed');
  }
  for (const headers of [{}, { origin: server.url }, { 'sec-fetch-site': 'same-origin' }])
    expect(outcome(await write(headers))).toBe('200');

  const { headers } = await visitor.get('/me', { cookie, origin: 'https://other.example' });
  expect(headers.get('access-control-allow-origin')).toBeNull();
  expect(headers.get('cross-origin-resource-policy')).toBe('same-origin');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('serves nothing outside the web folder', async () => {
  for (const path of [
    '/app/../outside.txt',
    '/app/%2e%2e/outside.txt',
    '/app/..%2foutside.txt',
    '/app/a%00.js',
  ]) {
    const { status, bytes } = await rawRequest(server.url, { path });
    expect([400, 403, 404]).toContain(status);
    expect(String(bytes)).not.toContain('private');
  }
});

test('every error is a code and a message', async () => {
  const owner = await server.signIn();
  const json = { 'content-type': 'application/json' };
  expect(outcome(await visitor.get('/nowhere'))).toBe('404 not_found');
  expect(outcome(await visitor.get('/app/assets/gone.js'))).toBe('404 not_found');
  expect(outcome(await owner.get('/rooms/%E0%A4%A'))).toBe('400 invalid_input');
  expect(outcome(await owner.post('/palaces', Buffer.from('{'), json))).toBe('400 invalid_input');
  expect(outcome(await owner.post('/palaces', { name: 'x'.repeat(300_000) }))).toBe(
    '400 invalid_input',
  );
  expect(
    outcome(await owner.post('/palaces', Buffer.from('a=b'), { 'content-type': 'text/xml' })),
  ).toBe('400 invalid_input');
  expect((await owner.post('/palaces', { name: '', theme: 'roots' })).body).toEqual({
    code: 'invalid_input',
    message: 'body/name required',
  });
});

test('every screen’s address gives the page, under a policy that allows no foreign script', async () => {
  expect((await visitor.get('/')).headers.get('location')).toBe('/app/');
  for (const path of ['/app/', '/app/rooms/7', '/app/sign-in?token=a.b']) {
    const { bytes, headers } = await visitor.get(path);
    expect(String(bytes)).toBe(PAGE);
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'self';.*img-src 'self' blob: data:/,
    );
    expect(headers.has('strict-transport-security')).toBe(false);
  }
});

test('hashed assets come precompressed and are kept for good', async () => {
  const { bytes, headers } = await visitor.get('/app/assets/app-1a2b.js', {
    'accept-encoding': 'br',
  });
  expect(String(bytes)).toBe(SCRIPT);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
    'content-type': expect.stringContaining('javascript'),
  });
  expect(
    String((await visitor.get('/app/assets/app-1a2b.js', { 'accept-encoding': 'gzip' })).bytes),
  ).toBe(SCRIPT);
});

test('JSON is compressed, and pictures are not', async () => {
  const { owner, room } = await newOwner(server);
  const { id } = await owner.hang(room, { story: 'Once upon a time. '.repeat(200) });
  const encodingOf = async (path: string) =>
    (await owner.get(path, { 'accept-encoding': 'br' })).headers.get('content-encoding');
  expect(await encodingOf(`/rooms/${room.id}/memories`)).toBe('br');
  expect(await encodingOf(`/memories/${id}/media?size=full`)).toBeNull();
});

test('without a web build the API works, and the page says why it is missing', async () => {
  const bare = await serverForTest({ env: { PALACE_WEB_DIR: join(folder, 'absent') } });
  expect(outcome(await bare.visitor.get('/health'))).toBe('200');
  expect((await bare.visitor.get('/app/')).body.message).toContain('not been built');
});

test('a request without a body may still call itself JSON', async () => {
  const { owner, room } = await newOwner(server);
  const json = { 'content-type': 'application/json' };
  expect(outcome(await owner.post('/palaces', undefined, json))).toBe('400 invalid_input');
  expect(outcome(await owner.send('DELETE', `/rooms/${room.id}`, undefined, json))).toBe('204');
});
