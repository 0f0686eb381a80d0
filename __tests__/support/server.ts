import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import sharp from 'sharp';

async function until(check) {
  for (let tries = 0; tries < 1200; tries += 1) {
    const found = await check();
    if (found) return found;
    await pause(50);
  }
  throw new Error(`The server did not get there. It printed:\n${server.printed}`);
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

let child;
let folder;
let people = 0;

/** The real server, in a process and a folder of its own for each test file. */
export const server = {
  address: '',
  printed: '',

  async start() {
    folder = await mkdtemp(join(tmpdir(), 'palace-app-'));
    const port = await freePort();
    server.address = `http://localhost:${port}`;
    child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts'], {
      env: {
        PATH: process.env.PATH,
        PORT: String(port),
        PALACE_DATA_DIR: join(folder, 'data'),
        PALACE_KEY_FILE: join(folder, 'master.key'),
      },
    });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', text => (server.printed += text));
    await until(() =>
      fetch(`${server.address}/health`).then(
        reply => reply.ok,
        () => false,
      ),
    );
  },

  async stop() {
    child.kill();
    await once(child, 'exit');
    await rm(folder, { recursive: true });
  },

  /** The link and the code of the mail that `ask` causes. */
  async mailAfter(ask) {
    const from = server.printed.length;
    await ask();
    return until(() => {
      const mail = server.printed.slice(from);
      const link = /http\S+token=([\w.~-]+)/.exec(mail);
      const code = /(?<!\S)\d{3} ?\d{3}(?!\S)/.exec(mail);
      return link && code && { link: link[0], token: link[1], code: code[0] };
    });
  },

  async photo(bytes) {
    const path = join(folder, `photo ${Math.random()}.jpg`);
    const create = { width: 600, height: 400, channels: 3, background: '#c04020' };
    const content = bytes ?? (await sharp({ create }).jpeg().toBuffer());
    await writeFile(path, content);
    return {
      uri: `file://${encodeURI(path)}`,
      fileName: 'photo.jpg',
      fileSize: content.length,
      content,
    };
  },
};

async function call(token, method, path, body) {
  const reply = await fetch(server.address + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${path}: ${text}`);
  return text && JSON.parse(text);
}

/** Someone with an account and nothing else. */
export async function newPerson() {
  people += 1;
  const email = `person${people}@example.com`;
  const mail = await server.mailAfter(() => call(null, 'POST', '/auth/magic-link', { email }));
  const { token } = await call(null, 'POST', '/auth/magic-link/verify', { token: mail.token });
  return { email, token, api: (...request) => call(token, ...request) };
}

/** Someone with a palace, who can also act on it from another device. */
export async function newOwner() {
  const { email, token, api } = await newPerson();
  const palace = await api('POST', '/palaces', { name: 'Our Family', theme: 'roots' });
  const [corridor, room] = palace.wings[0].rooms;

  async function hang(details) {
    const { content } = await server.photo();
    const intent = { palaceId: palace.id, type: 'photo', bytes: content.length, fileName: 'a.jpg' };
    const { uploadId, uploadUrl } = await api('POST', '/media/upload-intent', intent);
    await fetch(new URL(uploadUrl, server.address), {
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${token}`,
        'Tus-Resumable': '1.0.0',
        'Upload-Offset': '0',
        'Content-Type': 'application/offset+octet-stream',
      },
      body: content,
    });
    return api('POST', '/memories', { roomId: room.id, uploadId, ...details });
  }

  return { email, token, api, hang, palace, corridor, room };
}
