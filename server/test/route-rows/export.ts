import { setTimeout as pause } from 'node:timers/promises';

import { must } from '../client';
import type { Home, Rows } from './home';

async function readyPath({ owner }: Home): Promise<string> {
  const path = `/export-jobs/${must(await owner.post('/export-jobs')).id}`;
  while (must(await owner.get(path)).status === 'queued') await pause(50);
  return path;
}

export const exporting: Rows = {
  own: { 'POST /export-jobs': () => ['/export-jobs'], 'GET /export-jobs': () => ['/export-jobs'] },
  personal: {
    'GET /export-jobs/:id': async h => [await readyPath(h)],
    'GET /export-jobs/:id/archive': async h => [`${await readyPath(h)}/archive`],
  },
};
