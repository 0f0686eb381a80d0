import type { DropWatcher } from './files';

/** Nothing is dropped or pasted on the phone app. */
export const watchDrops = (_watcher: DropWatcher): (() => void) | undefined => undefined;
