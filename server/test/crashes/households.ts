import { createHash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { SLOTS_PER_ROOM } from '@palace/domain';
import pLimit from 'p-limit';

import { client, must } from '../client';
import { smallPhoto } from '../photos';
import { video, voice } from '../recordings';

export interface Person {
  id: string;
  email: string;
  token: string;
}

/** What the server has acknowledged. While a request to end something has no reply, either outcome is right. */
type Fate = 'kept' | 'unsure' | 'gone';

export interface Household {
  owner: Person;
  heir: Person;
  fate: Fate;
  palaceId?: string;
  isConfirmed?: boolean;
  memories: Map<string, { sha256: string; fate: Fate }>;
  /** Whole, and not yet hung. */
  uploadIds: Set<string>;
}

const PALACE_NAME = 'Our Family';
const [photo, clip, sound] = await Promise.all([smallPhoto(), video(), voice()]);

export const sha256Of = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

export const isHandedOn = async (url: string, { heir }: Household) =>
  must(await client(url, heir.token).get('/palaces')).length > 0;

/** Builds a palace, and then hangs, exports and erases in it at once. Each ends when the server dies. */
export async function liveIn(url: string, home: Household, random: () => number) {
  const owner = client(url, home.owner.token);
  const { palace, wing } = await owner.createPalace(PALACE_NAME);
  home.palaceId = palace.id;
  // Erasing a file rightly breaks off a download that has announced it.
  const apart = pLimit(1);

  async function keepHanging(make: () => Buffer, type: string, restMs: number) {
    for (let count = 0, roomId = ''; ; count++) {
      if (count % SLOTS_PER_ROOM === 0)
        roomId = must(await owner.post('/rooms', { wingId: wing.id, title: 'Room' })).id;
      const file = make();
      const uploadId = await owner.upload(palace.id, file, 'file', type);
      home.uploadIds.add(uploadId);
      const voiceUploadId =
        random() < 0.2 ? await owner.upload(palace.id, sound, 'voice', 'voice') : undefined;
      const { id } = must(await owner.post('/memories', { roomId, uploadId, voiceUploadId }));
      const entry = { sha256: sha256Of(file), fate: 'kept' as Fate };
      home.memories.set(id, entry);
      home.uploadIds.delete(uploadId);
      if (random() < 0.3) {
        must(await owner.delete(`/memories/${id}`));
        await apart(async () => {
          entry.fate = 'unsure';
          must(await owner.delete(`/deleted-memories/${id}`));
          entry.fate = 'gone';
        });
      }
      await pause(restMs);
    }
  }

  async function keepExporting() {
    for (;;) {
      const path = `/export-jobs/${must(await owner.post('/export-jobs')).id}`;
      let job;
      while ((job = must(await owner.get(path))).status === 'queued') await pause(50);
      if (job.status !== 'ready' || job.damagedCount) throw new Error(JSON.stringify(job));
      must(await apart(() => owner.get(job.archivePath)));
      await pause(500);
    }
  }

  async function planHandover() {
    const named = { verifierEmail: home.heir.email, heirEmails: [home.heir.email] };
    const plan = must(await owner.send('PUT', `/palaces/${palace.id}/legacy-plan`, named));
    const verifier = client(url, home.heir.token);
    must(await verifier.post(`/verifications/${plan.id}/confirm`, { declaration: true }));
    home.isConfirmed = true;
  }

  // What follows a JPEG's end is kept and ignored, so padding makes files that differ, some of several parts.
  const padded = (mostBytes: number) => () =>
    Buffer.concat([photo, Buffer.alloc(Math.floor(random() * mostBytes), `${random()}`)]);
  return [
    keepHanging(padded(1e4), 'photo', 20),
    keepHanging(padded(10e6), 'photo', 100),
    keepHanging(() => clip, 'video', 1200),
    keepExporting(),
    planHandover(),
  ];
}

/** The heir deletes their account, and with it the palace that they were handed. */
export async function leave(url: string, home: Household) {
  if (!(await isHandedOn(url, home))) return;
  home.fate = 'unsure';
  must(await client(url, home.heir.token).send('DELETE', '/me', { confirm: PALACE_NAME }));
  home.fate = 'gone';
}
