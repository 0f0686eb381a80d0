import { purgeEntry } from './arranging/bin-entries';
import { sweepSignIns } from './auth/sign-in';
import { MINUTE_MS } from './infra/clock';
import { type JobHandler, JobRunner, queueJob } from './infra/jobs';
import { purgeTake } from './interviews/answering';
import { purgeInterview } from './interviews/interviews';
import { sendQueuedMail } from './mail/outbox';
import { convertRecording } from './media/converting';
import { sweepBlobs } from './media/files';
import { expireUpload } from './media/uploads';
import { legacyJobs } from './legacy/jobs';
import { exportJobs } from './export/jobs';
import { deletionJobs } from './deletion/jobs';
import type { Services } from './services';

/** Each runs one job at a time, so that a long video or a silent mail server holds up nothing else. */
export type JobRunners = Record<
  'chores' | 'videos' | 'voices' | 'legacy' | 'exports' | 'mail',
  JobRunner
>;

export async function startJobRunners(services: Services): Promise<JobRunners> {
  for (const kind of ['sweep-blobs', 'sweep-sign-ins'] as const) {
    await queueJob(services.db, kind, '', services.now() + MINUTE_MS);
  }
  const convert: JobHandler = (fileId, stopping) => convertRecording(services, fileId, stopping);
  const runners = {
    chores: new JobRunner(services, {
      'expire-upload': id => expireUpload(services, id),
      'purge-memory': id => purgeEntry(services, id),
      'purge-interview': id => purgeInterview(services, id),
      'purge-take': id => purgeTake(services, id),
      'erase-blob': name => services.blobs.remove(name),
      ...deletionJobs(services),
      'sweep-blobs': () => sweepBlobs(services),
      'sweep-sign-ins': () => sweepSignIns(services),
    }),
    videos: new JobRunner(services, { 'convert-video': convert }),
    voices: new JobRunner(services, { 'convert-voice': convert }),
    legacy: new JobRunner(services, legacyJobs(services)),
    exports: new JobRunner(services, exportJobs(services)),
    mail: new JobRunner(services, { 'send-mail': id => sendQueuedMail(services, id) }),
  };
  Object.values(runners).forEach(runner => runner.start());
  return runners;
}
