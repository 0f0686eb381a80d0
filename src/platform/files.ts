export type MediaKind = 'photo' | 'video';

/** A file as the picker or the recorder hands it over. */
export interface PickedFile {
  kind: MediaKind | 'voice';
  /** Of a recording, whose file may not say. */
  seconds?: number;
  name: string;
  /** With the folders that it came in. */
  path?: string;
  bytes: number;
  /** Shows it, and on phones also reads it. */
  uri: string;
  /** In a browser. */
  blob?: Blob;
}

/** `files` needs no permission, so it stands in when the library is denied. */
export type FileSource = 'library' | 'camera' | 'files' | 'folder';

export interface PickRequest {
  kind: MediaKind | 'mixed';
  source: FileSource;
  several: boolean;
}

export interface DropWatcher {
  /** Such a file or folder is passed over, and does not count towards the limit. */
  ignores: (path: string) => boolean;
  onHover: (isOver: boolean) => void;
  onFiles: (files: PickedFile[]) => void;
}

export type PickOutcome = PickedFile[] | 'cancelled' | 'denied' | 'unavailable';

export interface Transfer {
  file: PickedFile;
  /** Of a tus upload that exists already. */
  url: string;
  headers: Record<string, string>;
  onProgress: (sentBytes: number) => void;
}

/** What the server said when it would not take the file. */
export interface Refusal {
  status: number;
  body: string;
}

export const PART_BYTES = 4 * 2 ** 20;
