import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { purgeEntry } from './arranging/bin-entries';
import { sweepSignIns } from './auth/sign-in';
import { Addresses } from './http/addresses';
import type { Api } from './http/api';
import { createApp } from './http/app';
import { openFolderStore } from './infra/blob-store';
import { type Clock, MINUTE_MS } from './infra/clock';
import type { Config } from './infra/config';
import { openDatabase } from './infra/database';
import { type JobHandler, JobRunner, queueJob } from './infra/jobs';
import { createMailer } from './infra/mailer';
import { unlock } from './infra/master-key';
import { SetupError } from './infra/refusal';
import { processTerminal, type Terminal } from './infra/terminal';
import type { HomeNetwork } from './lan/home-network';
import { convertRecording } from './media/converting';
import { sweepBlobs } from './media/files';
import { expireUpload } from './media/uploads';
import type { Services } from './services';

export interface ServerOptions {
  /** Addresses of this computer to serve over TLS as well. */
  lanAddresses?: string[];
  terminal?: Terminal;
  now?: Clock;
}

export interface RunningServer {
  /** `http://localhost:PORT` */
  url: string;
  homeNetwork?: HomeNetwork;
  isFirstStart: boolean;
  app: Api;
  services: Services;
  jobs: JobRunner;
  conversions: JobRunner[];
  close(): Promise<void>;
}

async function startJobs(services: Services): Promise<JobRunner> {
  for (const kind of ['sweep-blobs', 'sweep-sign-ins'] as const) {
    await queueJob(services.db, kind, '', services.now() + MINUTE_MS);
  }
  const jobs = new JobRunner(services, {
    'expire-upload': id => expireUpload(services, id),
    'purge-memory': id => purgeEntry(services, id),
    'erase-blob': name => services.blobs.remove(name),
    'sweep-blobs': () => sweepBlobs(services),
    'sweep-sign-ins': () => sweepSignIns(services),
  });
  jobs.start();
  return jobs;
}

/** One video at a time, which holds up neither a voice note nor any other job. */
function startConversions(services: Services): JobRunner[] {
  const convert: JobHandler = (fileId, stopping) => convertRecording(services, fileId, stopping);
  return [{ 'convert-video': convert }, { 'convert-voice': convert }].map(handlers => {
    const runner = new JobRunner(services, handlers);
    runner.start();
    return runner;
  });
}

export async function startServer(
  config: Config,
  { lanAddresses, terminal = processTerminal, now = Date.now }: ServerOptions = {},
): Promise<RunningServer> {
  const closers: (() => Promise<unknown>)[] = [];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };

  try {
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    const db = await openDatabase(join(config.dataDir, 'palace.db'));
    closers.push(() => db.destroy());
    const blobs = await openFolderStore(join(config.dataDir, 'files'));
    const { keyring, isFirstStart } = await unlock(db, blobs, config);
    const services = {
      config,
      db,
      keyring,
      blobs,
      mailer: createMailer(config, terminal),
      terminal,
      now,
    };
    const jobs = await startJobs(services);
    const conversions = startConversions(services);
    closers.push(() => Promise.all([jobs, ...conversions].map(runner => runner.stop())));

    const addresses = new Addresses(config.publicUrl);
    const app = createApp(services, addresses);
    closers.push(() => app.close());
    // Loaded only when asked for: the certificate libraries would slow every start.
    const lan =
      lanAddresses &&
      (await (await import('./lan/home-network')).prepareHomeNetwork(app, services, lanAddresses));
    await app.listen({ port: config.port, host: config.listenHost });
    const { port } = app.server.address() as AddressInfo;
    const url = `http://localhost:${port}`;
    addresses.add(url);
    const homeNetwork = await lan?.listen(port);
    homeNetwork?.origins.forEach(origin => addresses.add(origin));
    return { url, homeNetwork, isFirstStart, app, services, jobs, conversions, close };
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(
      `Port ${config.port} is in use. The palace may be running already; if not, set PORT to another number.`,
    );
  }
}
