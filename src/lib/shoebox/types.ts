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
  | 'device_full'
  | 'stopped';

export interface Skipped {
  name: string;
  reason: SkipReason;
}

export const nameOf = ({ name, path }: Pick<PickedFile, 'name' | 'path'>): string => path ?? name;

export const skip = (file: PickedFile, reason: SkipReason): Skipped => ({
  name: nameOf(file),
  reason,
});

export interface Sorted {
  prints: Print[];
  skipped: Skipped[];
}
