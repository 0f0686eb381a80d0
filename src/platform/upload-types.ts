import type { Transfer } from './files';

export type StoppableTransfer = Transfer & { signal: AbortSignal };
