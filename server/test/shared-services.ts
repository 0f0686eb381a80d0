import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { AwsClient } from 'aws4fetch';
import pRetry from 'p-retry';
import pg from 'pg';

const run = promisify(execFile);
const HOST = '127.0.0.1';
const KEY = 'test-key';
const SECRET = 'test-secret';
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const UNTIL_READY = { retries: 480, factor: 1, minTimeout: 250 };

async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

type Cleanups = (() => Promise<unknown>)[];

async function newFolder(cleanups: Cleanups) {
  const folder = await mkdtemp(join(tmpdir(), 'palace-service-'));
  cleanups.push(() => rm(folder, { recursive: true, maxRetries: 3 }));
  return folder;
}

/** Runs a program until the clean-up, and resolves once `probe` gets an answer from it. */
async function serve(
  cleanups: Cleanups,
  [program, ...args]: string[],
  options: SpawnOptions,
  probe: () => Promise<unknown>,
) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  let log = '';
  child.stderr!.on('data', text => (log = (log + text).slice(-4000)));
  const ended = new AbortController();
  child.on('error', error => (log = `${error.message}: see docs/scaling.md`));
  child.on('close', () => ended.abort(new Error(`${program} ended.\n${log}`)));
  cleanups.push(async () => {
    if (child.kill(options.killSignal)) await once(ended.signal, 'abort');
  });
  await pRetry(() => probe().catch(cause => Promise.reject(new Error(log, { cause }))), {
    ...UNTIL_READY,
    signal: ended.signal,
  });
}

/** PostgreSQL refuses to run as root. */
async function plainUser() {
  if (userInfo().uid !== 0) return userInfo();
  const idOf = async (flag: string) => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function startPostgres(cleanups: Cleanups, port: number) {
  const cwd = await newFolder(cleanups);
  const { uid, gid } = await plainUser();
  await chown(cwd, uid, gid);
  await writeFile(join(cwd, 'password'), SECRET);
  const versions = await readdir(DEBIAN_POSTGRES).catch(() => []);
  const folders = versions.reverse().map(version => join(DEBIAN_POSTGRES, version, 'bin'));
  const env = { PATH: [...folders, process.env.PATH].join(delimiter), LC_ALL: 'C' };
  const options = { cwd, uid, gid, env };
  const setUp = '-D data -U palace -E UTF8 --auth=scram-sha-256 --pwfile=password --no-sync';
  await run('initdb', setUp.split(' '), options);

  const url = `postgres://palace:${SECRET}@${HOST}:${port}/postgres`;
  const command = `postgres -D data -h ${HOST} -p ${port} -N 300 -c unix_socket_directories=`;
  await serve(cleanups, command.split(' '), { ...options, killSignal: 'SIGQUIT' }, async () => {
    const client = new pg.Client(url);
    await client.connect();
    await client.end();
  });
  return url;
}

async function startS3(cleanups: Cleanups, ports: number[]) {
  const cwd = await newFolder(cleanups);
  const credentials = [{ accessKey: KEY, secretKey: SECRET }];
  const identities = [{ name: 'palace', credentials, actions: ['Admin', 'Read', 'List', 'Write'] }];
  await writeFile(join(cwd, 's3.json'), JSON.stringify({ identities }));
  const command = [
    `weed server -dir=. -ip=${HOST} -ip.bind=${HOST} -master.telemetry=false`,
    '-master.volumeSizeLimitMB=1024 -volume.max=30 -filer -s3 -s3.port.iceberg=0 -s3.config=s3.json',
    ...['s3', 'master', 'volume', 'filer'].map(
      (part, at) => `-${part}.port=${ports[2 * at]} -${part}.port.grpc=${ports[2 * at + 1]}`,
    ),
  ].join(' ');

  const bucket = `${HOST}:${ports[0]}/palace`;
  const s3 = new AwsClient({
    accessKeyId: KEY,
    secretAccessKey: SECRET,
    service: 's3',
    retries: 0,
  });
  const options = { cwd, env: { PATH: process.env.PATH }, killSignal: 'SIGKILL' } as const;
  await serve(cleanups, command.split(' '), options, async () => {
    await s3.fetch(`http://${bucket}`, { method: 'PUT' });
    const { ok, status } = await s3.fetch(`http://${bucket}/ready`, { method: 'PUT', body: '1' });
    if (!ok) throw new Error(`The bucket answers ${status}`);
  });
  return `http://${KEY}:${SECRET}@${bucket}`;
}

/**
 * A throw-away PostgreSQL and SeaweedFS on loopback, until the function that it gives is called.
 * Meanwhile the test servers of this process and its children keep their data there.
 */
export async function setup() {
  const cleanups: Cleanups = [];
  async function stop() {
    delete process.env.PALACE_TEST_SERVICES;
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }
  try {
    const [port, ...others] = await freePorts(9);
    const urls = [await startPostgres(cleanups, port), await startS3(cleanups, others)];
    process.env.PALACE_TEST_SERVICES = urls.join(' ');
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
