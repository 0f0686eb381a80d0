import { type Api, params } from '../http/api';
import { Refusal } from '../infra/refusal';
import { sendArchive } from './download';
import { currentExport, ownExport, requestExport, showExport } from './export-jobs';

const DOWNLOADS_AT_ONCE = 4;
const DOWNLOADS_AT_ONCE_PER_USER = 2;
const REQUESTS_PER_MINUTE = 10;

export function exportRoutes(api: Api): void {
  const downloads = new Set<{ userId: string }>();

  api.post(
    '/export-jobs',
    { config: { rateLimit: { max: REQUESTS_PER_MINUTE } } },
    async ({ caller }, reply) => {
      reply.code(201);
      return showExport(caller, await requestExport(caller));
    },
  );

  api.get('/export-jobs', async ({ caller }) => {
    const job = await currentExport(caller);
    return job ? [showExport(caller, job)] : [];
  });

  api.get('/export-jobs/:id', { schema: { params } }, async ({ caller, params: { id } }) =>
    showExport(caller, await ownExport(caller, id)),
  );

  api.get(
    '/export-jobs/:id/archive',
    { schema: { params }, compress: false },
    async (request, reply) => {
      const job = await ownExport(request.caller, request.params.id);
      if (job.status === 'failed') throw new Refusal('not_found', 'This export failed. Ask again.');
      if (job.status === 'queued') throw new Refusal('busy', 'This export is not ready yet.');
      const own = [...downloads].filter(({ userId }) => userId === job.userId);
      if (downloads.size >= DOWNLOADS_AT_ONCE || own.length >= DOWNLOADS_AT_ONCE_PER_USER)
        throw new Refusal('busy', 'Other downloads are under way. Try again when one has ended.');
      const download = { userId: job.userId };
      downloads.add(download);
      await sendArchive(request, reply, job).finally(() => downloads.delete(download));
      return reply;
    },
  );
}
