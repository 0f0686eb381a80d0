import type { ExportJob } from '@palace/domain';

import { downloadZip } from '@/platform/download';
import type { Download, DownloadOutcome } from '@/platform/download-types';
import { connection } from '@/platform/server';

import { ApiProblem, problemFromReply } from './problem';
import type { Query } from './queries';
import { queryClient } from './query-client';
import { request, requestJson, route } from './request';

export const exportQuery: Query<ExportJob | null> = {
  queryKey: ['export'],
  queryFn: async () => (await requestJson<ExportJob[]>('GET', '/export-jobs'))[0] ?? null,
};

export async function askForExport(): Promise<void> {
  const job = await requestJson<ExportJob>('POST', '/export-jobs');
  await queryClient.cancelQueries({ queryKey: exportQuery.queryKey });
  queryClient.setQueryData(exportQuery.queryKey, job);
}

/** Asks for the headers first, since a browser would not show why its download was refused. */
export async function downloadExport(
  id: string,
  watching: Pick<Download, 'onProgress' | 'signal'>,
): Promise<DownloadOutcome> {
  const path = route`/export-jobs/${id}/archive`;
  const told = (await request('HEAD', path)).headers;
  if (watching.signal.aborted) return 'stopped';
  const { address, headers } = await connection();
  const outcome = await downloadZip({
    ...watching,
    url: address + path,
    headers,
    name: /[\w-]+\.zip/.exec(told.get('Content-Disposition') ?? '')?.[0] ?? 'export.zip',
    bytes: Number(told.get('Content-Length')),
  });
  if (typeof outcome === 'object') throw problemFromReply(outcome.status, '');
  if (outcome === 'broken') throw new ApiProblem('network');
  return outcome;
}
