import { afterAll, expect, onTestFinished } from 'vitest';

import type { Reply } from './client';
import { type PalaceServer, startPalaceServer } from './palace-server';

/** One server for the tests of a file, which must end without a logged fault. */
export async function serverForFile(
  ...options: Parameters<typeof startPalaceServer>
): Promise<PalaceServer> {
  const server = await startPalaceServer(...options);
  afterAll(async () => {
    await server.close();
    expect(server.faults).toEqual([]);
  });
  return server;
}

/** `403 no_access` for a refusal, and the bare status otherwise. */
export const outcome = ({ status, body }: Reply) => [status, body?.code].join(' ').trim();

export const bytesOf = (server: PalaceServer, userId: string) =>
  server.running.services.db
    .selectFrom('users')
    .select(['usedBytes as used', 'reservedBytes as reserved'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

/** A new user with a palace of their own. */
export async function newOwner(server: PalaceServer) {
  const owner = await server.signIn();
  const bytes = () => bytesOf(server, owner.user.id);
  return { owner, bytes, ...(await owner.createPalace()) };
}

/** Lets a test's own server go when the test ends. */
export async function serverForTest(
  ...options: Parameters<typeof startPalaceServer>
): Promise<PalaceServer> {
  const server = await startPalaceServer(...options);
  onTestFinished(() => server.close());
  return server;
}

export async function blobNames(server: PalaceServer) {
  const names = [];
  for await (const { name } of server.running.services.blobs.list()) names.push(name);
  return names;
}
