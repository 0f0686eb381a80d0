import { onTestFinished } from 'vitest';

import { client } from '../client';
import { startServerProcess } from '../server-process';
import { newOwner, serverForTest } from '../with-server';

export async function processForTest(settings: NodeJS.ProcessEnv) {
  const started = await startServerProcess(settings);
  onTestFinished(() => started.stop());
  return started;
}

/** An owner who reaches their palace through two processes. `server` only signs in and looks on. */
export async function twoProcesses() {
  const server = await serverForTest();
  await Promise.all(Object.values(server.running.jobs).map(runner => runner.stop()));
  const built = await newOwner(server);
  const processes = await Promise.all([1, 2].map(() => processForTest(server.settings)));
  const via = processes.map(({ url }) => client(url, built.owner.token));
  return { ...built, server, processes, via };
}
