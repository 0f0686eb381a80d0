import { expect } from 'vitest';

import { type client, must } from './client';
import type { PalaceServer } from './palace-server';
import { unpack } from './unpacking';

type User = ReturnType<typeof client>;

export async function readyExport(server: PalaceServer, user: User) {
  const { id } = must(await user.post('/export-jobs'));
  await server.skipAhead(0);
  return must(await user.get(`/export-jobs/${id}`));
}

export async function download(user: User, job: { archivePath: string }) {
  const { status, bytes, headers } = await user.get(job.archivePath);
  expect([status, Number(headers.get('content-length'))]).toEqual([200, bytes.length]);
  return { ...(await unpack(bytes)), bytes };
}

export const exported = async (server: PalaceServer, user: User) =>
  download(user, await readyExport(server, user));
