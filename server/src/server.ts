import type { AddressInfo } from 'node:net';

import type { Api } from './http/api';
import { createApp } from './http/app';
import { Addresses } from './infra/addresses';
import type { Clock } from './infra/clock';
import type { Config } from './infra/config';
import { createMailer } from './infra/mailer';
import { SetupError } from './infra/refusal';
import { openStores } from './infra/stores';
import { processTerminal, type Terminal } from './infra/terminal';
import { type JobRunners, startJobRunners } from './job-runners';
import type { HomeNetwork } from './lan/home-network';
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
  jobs: JobRunners;
  close(): Promise<void>;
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
    const { db, blobs, keyring, isFirstStart } = await openStores(config);
    let isOpen = true;
    closers.push(() => {
      isOpen = false;
      return db.destroy();
    });
    // A request that closing has cut off fails at its next query, which is no fault.
    const fault: Terminal['fault'] = (where, error) => {
      if (isOpen) terminal.fault(where, error);
    };
    const addresses = new Addresses(config.publicUrl);
    const services = {
      config,
      addresses,
      db,
      keyring,
      blobs,
      mailer: createMailer(config, terminal),
      terminal: { ...terminal, fault },
      now,
    };
    const app = createApp(services);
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
    // Last, since a job may write a link to one of the addresses.
    const jobs = await startJobRunners(services);
    closers.push(() => Promise.all(Object.values(jobs).map(runner => runner.stop())));
    return { url, homeNetwork, isFirstStart, app, services, jobs, close };
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(
      `Port ${config.port} is in use. The palace may be running already; if not, set PORT to another number.`,
    );
  }
}
