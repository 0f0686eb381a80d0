export type JobKind =
  | 'expire-upload'
  | 'purge-memory'
  | 'purge-interview'
  | 'purge-take'
  | 'convert-video'
  | 'convert-voice'
  | 'send-mail'
  | 'hand-over'
  | 'make-export'
  | 'expire-export'
  | 'erase-account'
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

export interface JobTables {
  jobs: JobRow;
}
