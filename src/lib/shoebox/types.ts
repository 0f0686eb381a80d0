import type { PickedFile } from '../../platform/files';

/** A file that can hang. Its kind is what its bytes say. */
export interface Print {
  file: PickedFile;
  dateValue: string | null;
  /** Puts one day's files in order. Empty if the file does not say. */
  timeOfDay: string;
}

export type SkipReason =
  | 'file_empty'
  | 'file_too_large'
  | 'file_unsupported'
  | 'file_damaged'
  | 'unreadable'
  | 'twice'
  | 'hung'
  | 'waiting'
  | 'no_storage'
  | 'no_place'
  | 'stopped';

export interface Skipped {
  name: string;
  reason: SkipReason;
}

export const skip = ({ name, path = name }: PickedFile, reason: SkipReason): Skipped => ({
  name: path,
  reason,
});

export interface Sorted {
  prints: Print[];
  skipped: Skipped[];
}
