import type { Memory, MemoryInput } from '@palace/domain';

import type { PickedFile } from '@/platform/files';
import type { LockedFile, Shape } from '@/platform/locker-types';

import type { ProblemCode } from '../api/problem';

/** A memory as it shows, with whatever still waits on this device laid over it. */
export type Hung = Memory & { waiting?: 'waiting' | 'held' };

/** Without a `dateValue` key, a new memory takes its file's date. */
export type Details = Omit<MemoryInput, 'id' | 'roomId' | 'uploadId' | 'voiceUploadId'>;

export interface NewMemory {
  palaceId: string;
  roomId: string;
  file: PickedFile;
  voice?: PickedFile;
  details: Details;
  batchId?: string;
}

export interface HeldFile extends LockedFile, Partial<Shape> {
  /** Names its upload, so that a lost reply or a restart reserves nothing twice. */
  requestId: string;
  /** The server may have reserved bytes for it. */
  isAnnounced?: boolean;
  heldAt: number;
}

/** What the server is to make of a memory. A `voice` of null takes the voice note away. */
export interface Wish<File = HeldFile> {
  details: Details;
  file?: File;
  voice?: File | null;
  /** Clockwise, after any new file. */
  degrees?: number;
}

/** Of what is stored. A record of another format is left alone. */
export const FORMAT = 1;

/** All that waits for one memory. A later edit is merged into it. */
export interface Job extends Wish {
  format: typeof FORMAT;
  /** The memory's. */
  id: string;
  /** `release` has only its `spent` uploads left to give back. */
  kind: 'hang' | 'change' | 'delete' | 'release';
  order: number;
  /** The memory that the wish is laid over. Its `version` is 0 until the server has it. */
  base: Memory;
  batchId?: string;
  /** Sent, perhaps without our hearing how it went. */
  asked?: Wish;
  /** Uploads that are no longer wanted, whose bytes may still be reserved. */
  spent: HeldFile[];
  /** Why it is held. It then waits for the user. */
  problem?: ProblemCode;
  /** After a clash, what the other writer saved. */
  theirs?: Memory;
  /** How many memories a deletion may push out of a full bin. */
  drop?: number;
}

/** What is remembered of a batch's memory once it hangs. */
export interface Receipt {
  format: typeof FORMAT;
  id: string;
  batchId: string;
  roomId: string;
  order: number;
  bytes: number;
}

export interface QueueState {
  /** By memory id. */
  jobs: Record<string, Job>;
  receipts: Record<string, Receipt>;
  /** Of the jobs that are being sent. */
  sentBytes: Record<string, number>;
  /** The server can't be reached or is busy, so all waits. */
  isStalled: boolean;
  /** What was stored has been read. */
  isLoaded: boolean;
}
