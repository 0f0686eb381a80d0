import { mkdir, open, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function syncFolder(folder: string): Promise<void> {
  // Windows can't open a folder for this, and NTFS journals new names itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Writes a private file that survives a power cut once this resolves. It never overwrites. */
export async function writeNewFile(path: string, pieces: Buffer[]): Promise<void> {
  const folder = dirname(path);
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  const file = await open(path, 'wx', 0o600);
  try {
    const { bytesWritten } = await file.writev(pieces);
    // A full disk first gives a short write, and the error only for the rest.
    if (bytesWritten < pieces.reduce((sum, piece) => sum + piece.length, 0))
      await file.writeFile(Buffer.concat(pieces).subarray(bytesWritten));
    await file.sync();
  } catch (error) {
    // Half a file would keep the last of a full disk's room, or pass for a key.
    await rm(path, { force: true });
    throw error;
  } finally {
    await file.close();
  }
  await syncFolder(folder);
  if (firstMade) await syncFolder(dirname(firstMade));
}
