import type { Memory, UploadIntent, User } from '@palace/domain';

import { closeFile, openFile } from '@/platform/locker';

import { ApiProblem, codeOf, isForNow, problemFromReply, unreachable } from '../api/problem';
import { memoryQuery } from '../api/queries';
import { adoptUser } from '../api/query-client';
import { request, requestJson, route } from '../api/request';
import { announceUpload, sendToUpload } from '../api/upload-file';
import type { Journal } from './journal';
import { fetchShownPictures } from './pictures';
import { bytesOf, filesOf } from './store';
import type { HeldFile, Job, Wish } from './types';
import { announced, askedOf, clashes, hasLanded, rebased, remainder } from './wishes';

const OFFSET_CONFLICT = 409;
const PROGRESS_EVERY_MS = 250;

function unlessGone(error: unknown): undefined {
  if (['not_found', 'no_access'].includes(codeOf(error))) return undefined;
  throw error;
}

/** Changes when what was being sent for a job is no longer wanted. */
export const uploadsOf = (job?: Job): string =>
  [job?.base.palaceId, ...filesOf(job ?? {}).map(file => file.key)].join();

/** One try at one job. Each step can be cut off, and repeated, without doing anything twice. */
export class Delivery {
  private lastToldAt = 0;
  private readonly uploadIds = new Map<string, string>();

  constructor(
    private readonly journal: Journal,
    private readonly job: Job,
    private readonly signal: AbortSignal,
  ) {}

  /** If something is left afterwards, the job is still there for another try. */
  async run(): Promise<void> {
    const { kind, asked, base } = this.job;
    await this.confirmUser();
    await this.giveBack();
    if (kind === 'release')
      return this.amend(job => (job.kind === kind && !job.spent.length ? undefined : job));
    if (kind === 'delete') return this.delete();
    if (asked) {
      const now = await memoryQuery(base.id).queryFn().catch(unlessGone);
      if (now && (kind === 'hang' || hasLanded(asked, base, now))) return this.settle(asked, now);
    }
    let doneBytes = 0;
    for (const file of filesOf(this.job)) {
      if (!(await this.upload(file, doneBytes))) return;
      doneBytes += file.bytes;
    }
    return this.ask();
  }

  /** Tabs share one cookie, so another tab may have signed somebody else in. */
  private async confirmUser(): Promise<void> {
    const user = await requestJson<User>('GET', '/me');
    if (user.id === this.journal.userId) return;
    if (!this.journal.isClosed) void adoptUser(user);
    unreachable();
  }

  private async amend(change: (job: Job) => Job | undefined): Promise<void> {
    await this.journal.update(this.job.id, job => job && change(job));
  }

  private announce(file: HeldFile): Promise<UploadIntent> {
    return announceUpload(this.job.base.palaceId, file, file.requestId);
  }

  private async giveBack(): Promise<void> {
    for (const file of this.job.spent) {
      try {
        const { uploadUrl } = await this.announce(file);
        await request('DELETE', uploadUrl, undefined, { 'Tus-Resumable': '1.0.0' });
      } catch (error) {
        // After a refusal, the server is left to drop it in its own time.
        if (isForNow(error)) throw error;
      }
      await this.amend(job => ({ ...job, spent: job.spent.filter(({ key }) => key !== file.key) }));
    }
  }

  private async delete(): Promise<void> {
    const { id, base, drop = 0 } = this.job;
    await request('DELETE', route`/memories/${id}?drop=${String(drop)}`).catch(unlessGone);
    await this.journal.update(id, () => undefined, { kind: 'delete', memory: base });
  }

  private tellProgress(sentBytes: number, isLast: boolean): void {
    if (!isLast && Date.now() - this.lastToldAt < PROGRESS_EVERY_MS) return;
    this.lastToldAt = Date.now();
    this.journal.tell({ id: this.job.id, sentBytes });
  }

  /** False if the server no longer has its upload, so that the next try begins a new one. */
  private async upload(held: HeldFile, doneBytes: number): Promise<boolean> {
    const file = await openFile(held);
    if (!file) throw new ApiProblem('file_lost');
    try {
      if (!held.isAnnounced) await this.amend(job => announced(job, held));
      if (this.signal.aborted) unreachable();
      const { uploadId, uploadUrl } = await this.announce(held);
      this.uploadIds.set(held.key, uploadId);
      const refusal = await sendToUpload(uploadUrl, {
        file,
        signal: this.signal,
        onProgress: sentBytes => this.tellProgress(doneBytes + sentBytes, false),
      });
      if (refusal?.status === OFFSET_CONFLICT) throw new ApiProblem('upload_incomplete');
      if (refusal) throw problemFromReply(refusal.status, refusal.body);
      this.tellProgress(doneBytes + file.bytes, true);
      return true;
    } catch (error) {
      if (codeOf(error) === 'not_found') return false;
      throw error;
    } finally {
      closeFile(file);
    }
  }

  private async ask(): Promise<void> {
    const { id, kind, asked: earlier } = this.job;
    const isSameJob = (job?: Job): job is Job =>
      job?.kind === kind && uploadsOf(job) === uploadsOf(this.job);
    // An earlier, slow request may yet be the one that makes the memory, so it is not forgotten.
    const firstAsked = kind === 'hang' ? earlier : undefined;
    const job = await this.journal.update(id, now =>
      isSameJob(now) ? { ...now, asked: firstAsked ?? askedOf(now) } : now,
    );
    if (!isSameJob(job)) return;

    const { base, details, file, voice, degrees } = job;
    const body = {
      ...details,
      uploadId: file && this.uploadIds.get(file.key),
      voiceUploadId: voice && this.uploadIds.get(voice.key),
    };
    let memory: Memory;
    try {
      memory = await (kind === 'hang'
        ? requestJson<Memory>('POST', '/memories', {
            ...body,
            id,
            roomId: base.roomId,
            slotIndex: base.slotIndex,
          })
        : requestJson<Memory>('PATCH', route`/memories/${id}`, {
            ...body,
            version: base.version,
            rotateBy: degrees || undefined,
          }));
    } catch (error) {
      if (codeOf(error) === 'version_conflict') return this.catchUp(job);
      if (!isForNow(error)) await this.amend(now => ({ ...now, asked: earlier }));
      throw error;
    }
    // Its files tell which of two requests for a new memory was the one.
    const isEarlier =
      firstAsked && (memory.mediaBytes !== file?.bytes || !memory.voiceStatus !== !voice);
    const sent = isEarlier ? firstAsked : { ...askedOf(job), details: (firstAsked ?? job).details };
    return this.settle(sent, memory);
  }

  /** Changes to different things both stand. Changes to the same thing are for the user to settle. */
  private async catchUp(sent: Job): Promise<void> {
    const theirs = await memoryQuery(sent.id).queryFn();
    await this.journal.update(
      sent.id,
      job => {
        if (job?.kind !== 'change') return job;
        return clashes(job, theirs)
          ? { ...job, theirs, problem: 'version_conflict', asked: undefined }
          : rebased(job, theirs);
      },
      { kind: 'change', memory: theirs },
    );
  }

  private async settle(sent: Wish, memory: Memory): Promise<void> {
    const kind = this.job.kind === 'hang' ? 'hang' : 'change';
    if (kind === 'hang') await this.journal.keepReceipt(this.job, memory, bytesOf(sent));
    await fetchShownPictures(memory);
    await this.journal.update(memory.id, job => job && remainder(job, sent, memory), {
      kind,
      memory,
    });
  }
}
