import type { PickedFile } from './files';

/** A file of which the locker has a copy under `key`. */
export type LockedFile = Pick<PickedFile, 'kind' | 'name' | 'bytes' | 'seconds'> & { key: string };

export interface Shape {
  width: number;
  height: number;
}
