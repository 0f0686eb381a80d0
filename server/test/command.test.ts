import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DISPLAY_FORMS, WING_THEMES } from '@palace/domain';
import { expect, onTestFinished, test } from 'vitest';

import manifest from '../../package.json';
import { client, must, signIn } from './client';
import { readSignInMail } from './palace-server';
import { runCommand } from './run-command';
import { serverForTest } from './with-server';

async function newHome() {
  const home = await mkdtemp(join(tmpdir(), 'palace-home-'));
  onTestFinished(() => rm(home, { recursive: true }));
  return home;
}

/** Runs the command with a home folder of its own, and none of this computer's settings. */
function run(home: string, args: string[], env = {}) {
  const command = runCommand(args, { HOME: home, TMPDIR: home, PORT: '0', ...env });
  onTestFinished(async () => {
    await command.stop('SIGKILL');
  });
  return command;
}

test.each([
  [['--version'], {}, 0, manifest.version],
  [['--help'], {}, 0, 'Usage: memory-palace'],
  [['--land'], {}, 1, "Unknown option '--land'"],
  [['dance'], {}, 1, 'Unknown command "dance"'],
  [[], { PALACE_SIGN_UP_ONLY: 'yes' }, 1, 'PALACE_SIGN_UP_ONLY: must be e-mail addresses'],
  [['backup'], {}, 1, 'Usage: memory-palace backup'],
  [[], { PORT: 'eighty' }, 1, 'PORT: must be a number'],
  [[], { PUBLIC_URL: 'http://palace.example' }, 1, 'PUBLIC_URL: must start with https://'],
  [[], { PALACE_LISTEN_HOST: '127.0.0.2' }, 1, 'needs PUBLIC_URL'],
  [[], { DATABASE_URL: 'postgres://localhost/palace' }, 1, 'DATABASE_URL: needs S3_URL'],
  [[], { PALACE_DATA_DIR: tmpdir() }, 1, 'must be outside the data folder'],
])('%j with %j ends with %i and says why', async (args, env, code, words) => {
  const result = await run(await newHome(), args, env).ended;
  expect(result).toEqual({ code, output: expect.stringContaining(words) });
  expect(result.output).not.toContain('    at ');
});

test('says so when the port is taken', async () => {
  const { config } = await serverForTest();
  const result = await run(await newHome(), [], { PORT: config.port }).ended;
  expect(result).toEqual({
    code: 1,
    output: expect.stringContaining(`Port ${config.port} is in use`),
  });
});

test('a memory that was acknowledged survives a kill', async () => {
  const home = await newHome();
  const first = run(home, []);
  const url = await first.printed(/http:\/\/localhost:\d+/);
  const owner = await signIn(url, 'anna@example.org', async () =>
    readSignInMail(await first.printed(/To: [^]*─/)),
  );
  const memory = await owner.hang((await owner.createPalace()).room, { title: 'Watersnood' });
  const { output } = await first.stop('SIGKILL');
  expect(output).toMatch(/Data: .*\n.*Key: .*master\.key\n.*Back up both/);
  expect(output).not.toMatch(new RegExp(`Watersnood|${owner.token}`));

  const second = run(home, []);
  const again = client(await second.printed(/http:\/\/localhost:\d+/), owner.token);
  expect(must(await again.get(`/memories/${memory.id}`))).toEqual(memory);
  expect((await again.get(`/memories/${memory.id}/media?size=wall`)).status).toBe(200);
  expect((await second.stop('SIGTERM')).code).toBe(0);
});

test('the demo fills every wing, says that it is generated, and leaves nothing behind', async () => {
  const home = await newHome();
  const demo = run(home, ['demo'], { PALACE_DATA_DIR: join(home, 'real') });
  const link = new URL(await demo.printed(/http\S+token=\S+/));
  const session = must(
    await client(link.origin).post('/auth/magic-link/verify', {
      token: link.searchParams.get('token'),
    }),
  );
  const { get } = client(link.origin, session.token);
  const [{ wings }] = must(await get('/palaces'));
  expect(wings.map((wing: any) => wing.theme)).toEqual(WING_THEMES);
  for (const { rooms } of wings) {
    expect(rooms.map((room: any) => room.memoryCount)).toEqual([12, 40, 3, 0]);
    const memories: any[] = must(await get(`/rooms/${rooms[1].id}/memories`));
    expect(new Set(memories.map(memory => memory.displayForm))).toEqual(new Set(DISPLAY_FORMS));
    expect(memories.every(memory => memory.story.includes('generated'))).toBe(true);
  }
  expect((await demo.stop('SIGINT')).output).toContain('pictures are generated');
  expect((await readdir(home)).filter(name => !name.startsWith('tsx'))).toEqual([]);
});
