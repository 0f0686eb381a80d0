import type { PictureSize } from '@palace/domain';

import type { Sealed } from '../sealed-text';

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
  /** The user who uploaded it. */
  senderId?: string;
  /** In hexadecimal, once the file has been checked. Sealed, since it would tell who holds a known file. */
  sha256?: string;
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
  /** The sender's own name for it, which makes the intent repeatable. */
  requestId: string | null;
  receivedBytes: number;
  expiresAt: number;
}

export interface FileTables {
  files: FileRow;
  fileParts: FilePartRow;
  uploads: UploadRow;
}
