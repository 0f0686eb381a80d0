// A browser reads a file where it lies, and makes no copies.
import type { PickedFile } from './files';

export async function sweepScratch(): Promise<void> {}

export async function emptyScratch(): Promise<void> {}

export async function dropScratch(_file: Pick<PickedFile, 'uri'>): Promise<void> {}
