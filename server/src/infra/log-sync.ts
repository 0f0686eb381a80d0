import { type FileHandle, open } from 'node:fs/promises';

/**
 * Syncs SQLite's write-ahead log on another thread. SQLite would do it on ours, where every request
 * would wait for the disk at each commit. Commits that come during one sync share the next.
 */
export class LogSync {
  private handle?: FileHandle;
  private latest: Promise<void> = Promise.resolve();
  private isQueued = false;

  constructor(private readonly logPath: string) {}

  /** Call it after a commit. It resolves when that commit is on the disk. */
  sync(): Promise<void> {
    if (this.isQueued) return this.latest;
    this.isQueued = true;
    const run = async (): Promise<void> => {
      this.isQueued = false;
      // SQLite holds no lock on this file, and keeps it for as long as the database is open.
      this.handle ??= await open(this.logPath, 'r+');
      await this.handle.datasync();
    };
    this.latest = this.latest.then(run, run);
    return this.latest;
  }

  /** Resolves when every commit so far is on the disk. */
  settled(): Promise<void> {
    return this.latest.catch(() => this.sync());
  }

  async close(): Promise<void> {
    await Promise.allSettled([this.latest]);
    await this.handle?.close();
  }
}
