import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

const PATIENCE_MS = 60_000;
const POLL_MS = 100;
/** A WAV of 8,000 one-byte samples. A worker's own file reads it, which the package must hold. */
const SECOND_OF_SILENCE = Buffer.concat([
  Buffer.from('RIFF\x64\x1f\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0', 'latin1'),
  Buffer.from('\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data\x40\x1f\0\0', 'latin1'),
  Buffer.alloc(8000, 128),
]);

/**
 * @template T
 * @param {string} what
 * @param {() => Promise<T> | T} look
 */
async function waitFor(what, look) {
  for (let waited = 0; waited < PATIENCE_MS; waited += POLL_MS) {
    const found = await look();
    if (found) return found;
    await sleep(POLL_MS);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** @param {string} origin */
async function loadWebApp(origin) {
  const page = await (await fetch(origin)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'The first page loads no script.');
  const reply = await fetch(new URL(script, origin), { headers: { 'accept-encoding': 'br' } });
  assert.match(reply.headers.get('content-type') ?? '', /javascript/);
  assert.equal(reply.headers.get('content-encoding'), 'br');
  assert.ok(await reply.text());
}

/**
 * Loads the web app, signs in, creates a palace, hangs a photo with a voice note and fetches it for the wall.
 * @param {string} origin
 * @param {() => string} printed All that the server has printed, the sign-in mail included.
 */
export async function doCoreJob(origin, printed) {
  /** @type {Record<string, string>} */
  const headers = {};
  /** @type {(path: string, body: object) => Promise<any>} */
  const post = async (path, body) => {
    const reply = await fetch(origin + path, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    assert.ok(reply.ok, `${path}: ${reply.status} ${text}`);
    return text && JSON.parse(text);
  };

  await waitFor('the server', async () => (await fetch(`${origin}/health`).catch(() => null))?.ok);
  await loadWebApp(origin);

  await post('/auth/magic-link', { email: 'rosa@example.com' });
  const token = await waitFor('the sign-in mail', () => /token=([\w-]+)/.exec(printed())?.[1]);
  headers.authorization = `Bearer ${(await post('/auth/magic-link/verify', { token })).token}`;

  const palace = await post('/palaces', { name: 'Our Family', theme: 'roots' });
  const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  /** @type {(type: string, file: Buffer<ArrayBuffer>) => Promise<string>} */
  const upload = async (type, file) => {
    const intent = { palaceId: palace.id, type, bytes: file.length, fileName: type };
    const { uploadId, uploadUrl } = await post('/media/upload-intent', intent);
    await fetch(new URL(uploadUrl, origin), {
      method: 'PATCH',
      headers: {
        ...headers,
        'tus-resumable': '1.0.0',
        'upload-offset': '0',
        'content-type': 'application/offset+octet-stream',
      },
      body: file,
    });
    return uploadId;
  };
  const room = await post('/rooms', { wingId: palace.wings[0].id, title: 'The kitchen' });
  const memory = await post('/memories', {
    roomId: room.id,
    uploadId: await upload('photo', photo),
    voiceUploadId: await upload('voice', SECOND_OF_SILENCE),
  });
  assert.equal(memory.voiceSeconds, 1);

  const picture = await waitFor('the wall picture', async () => {
    const reply = await fetch(`${origin}/memories/${memory.id}/media?size=wall`, { headers });
    return reply.status === 200 ? reply.arrayBuffer() : undefined;
  });
  assert.equal((await sharp(picture).metadata()).width, 80);
}
