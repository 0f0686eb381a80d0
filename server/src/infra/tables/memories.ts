import type { DisplayForm, MediaStatus } from '@palace/domain';

import type { Sealed } from '../sealed-text';

export interface MemoryRow {
  id: string;
  palaceId: string;
  /** Null only for a deleted memory whose wing or room has gone since. */
  wingId: string | null;
  roomId: string | null;
  /** Null once deleted. */
  slotIndex: number | null;
  /** Where it hung when it was deleted. */
  formerSlot: number | null;
  /** Null once its author has deleted their account and left it to the family. */
  authorId: string | null;
  fileId: string;
  mediaType: 'photo' | 'video';
  /** The quota counts `mediaBytes + voiceBytes + answerBytes`. */
  mediaBytes: number;
  mediaStatus: MediaStatus;
  mediaMs: number | null;
  /** Degrees clockwise that the user has turned the upright original. */
  rotation: number;
  pictureVersion: number;
  voiceFileId: string | null;
  voiceBytes: number;
  voiceStatus: MediaStatus | null;
  voiceMs: number | null;
  /** The recorded answers that it plays. Null unless it was made from an interview. */
  answerCount: number | null;
  answerBytes: number;
  width: number;
  height: number;
  displayForm: DisplayForm;
  sealed: Sealed<{ title: string; story: string; dateValue: string | null }>;
  /** When it was put in the corridor. */
  corridorAt: number | null;
  version: number;
  createdAt: number;
  deletedAt: number | null;
}

export type MediaColumns = Pick<
  MemoryRow,
  | 'fileId'
  | 'mediaType'
  | 'mediaBytes'
  | 'mediaStatus'
  | 'mediaMs'
  | 'width'
  | 'height'
  | 'rotation'
>;
export type VoiceColumns = Pick<
  MemoryRow,
  'voiceFileId' | 'voiceBytes' | 'voiceStatus' | 'voiceMs'
>;

/** An original that was taken out of a memory, and waits in the bin. It shares its id with the file. */
export interface ReplacedFileRow extends Pick<MemoryRow, 'width' | 'height' | 'rotation'> {
  id: string;
  memoryId: string;
  kind: 'photo' | 'video' | 'voice';
  bytes: number;
  status: MediaStatus;
  ms: number | null;
  deletedAt: number;
}

export interface MemoryTables {
  replacedFiles: ReplacedFileRow;
  memories: MemoryRow;
}
