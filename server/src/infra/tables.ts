import type {
  DisplayForm,
  Locale,
  MediaStatus,
  Palace,
  PictureSize,
  User,
  WingTheme,
} from '@palace/domain';

import type { Sealed } from './sealed-text';

// Times are epoch milliseconds and flags are 0 or 1, which SQLite and PostgreSQL treat alike.

export interface UserRow {
  id: string;
  emailHash: string;
  sealed: Sealed<{ email: string; displayName: string }>;
  locale: Locale;
  plan: User['plan'];
  usedBytes: number;
  /** Promised to uploads that are not yet memories. */
  reservedBytes: number;
  createdAt: number;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

export interface SignInRow {
  id: string;
  emailHash: string;
  networkHash: string;
  /** The link's and the code's hash, each null once it has been used. */
  tokenHash: string | null;
  codeHash: string | null;
  wrongCodes: number;
  sealed: Sealed<{ email: string; locale: Locale }>;
  createdAt: number;
}

export interface PalaceRow {
  id: string;
  ownerId: string;
  wrappedKey: Buffer;
  sealed: Sealed<{ name: string }>;
  status: Palace['status'];
  createdAt: number;
}

export interface WingRow {
  id: string;
  palaceId: string;
  theme: WingTheme;
  position: number;
  sealed: Sealed<{ title: string }>;
}

export interface RoomRow {
  id: string;
  palaceId: string;
  wingId: string;
  isCorridor: 0 | 1;
  position: number;
  dressing: number;
  sealed: Sealed<{ title: string }>;
}

/** What it takes to convert a video or a voice note. */
export interface Recording {
  /** ffmpeg's name for the container. */
  demuxer: string;
  seconds: number;
  /** Upright. Absent for a voice note. */
  picture?: { width: number; height: number; transfer?: string };
}

export interface FileLabel {
  fileName: string;
  recording?: Recording;
}

export interface FileRow {
  id: string;
  palaceId: string;
  /** Its own id, for an original. */
  originalId: string;
  size: PictureSize | 'original';
  contentType: string;
  bytes: number;
  /** Only an original has a label. */
  sealed: Sealed<FileLabel> | null;
}

export interface FilePartRow {
  fileId: string;
  start: number;
  bytes: number;
  blobName: string;
}

/** An original on its way to becoming a memory. It shares its id with the file. */
export interface UploadRow {
  id: string;
  userId: string;
  receivedBytes: number;
  expiresAt: number;
}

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
  authorId: string;
  fileId: string;
  mediaType: 'photo' | 'video';
  /** The quota counts `mediaBytes + voiceBytes`. */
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

export type JobKind =
  | 'expire-upload'
  | 'purge-memory'
  | 'convert-video'
  | 'convert-voice'
  | 'erase-blob'
  | 'sweep-blobs'
  | 'sweep-sign-ins';

export interface JobRow {
  kind: JobKind;
  /** The id of what the job is about. Never personal text. */
  subject: string;
  runAt: number;
  attempts: number;
  lease: string | null;
}

export interface Tables {
  /** The server's own values, sealed with the master key. */
  secrets: { id: string; sealed: Sealed<string> };
  users: UserRow;
  sessions: SessionRow;
  signIns: SignInRow;
  palaces: PalaceRow;
  wings: WingRow;
  rooms: RoomRow;
  files: FileRow;
  fileParts: FilePartRow;
  uploads: UploadRow;
  memories: MemoryRow;
  jobs: JobRow;
}
