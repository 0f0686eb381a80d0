import Sqlite from 'better-sqlite3';

import type { BlobStore } from '../infra/blob-store';
import type { Db } from '../infra/database';
import { Outage } from '../infra/refusal';
import { sealedSizeOf } from '../infra/sealed-blob';
import type { FilePartRow } from '../infra/tables';
import type { BackupWriter } from './backup-writer';
import type { Progress } from './progress';
import { pagesOf } from './tables';

type Tried = 'copied' | 'failed';

/** Copies each blob once, however often it is asked to catch up with the database. */
export class BlobCopier {
  /** A temporary file, which SQLite removes itself, so that memory does not grow with the names. */
  private readonly notebook = new Sqlite('').exec(
    'pragma cache_size = 500; create table tried (name text primary key, how text) without rowid; begin',
  );
  private readonly recall = this.notebook.prepare('select how from tried where name = ?').pluck();
  private readonly note = this.notebook.prepare('replace into tried values (?, ?)');

  constructor(
    private readonly blobs: BlobStore,
    private readonly backup: BackupWriter,
    private readonly progress: Progress,
  ) {}

  /**
   * A row goes before its blob does. So a blob that fails once may have been erased since `db` was
   * read, and is `doubtful`. One that fails again, and still has its row, is `lost`.
   */
  async catchUp(db: Db): Promise<{ doubtful: number; lost: number }> {
    const failures = { doubtful: 0, lost: 0 };
    for await (const parts of pagesOf(db, 'fileParts')) {
      for (const part of parts) {
        const before = this.recall.get(part.blobName) as Tried | undefined;
        if (before === 'copied') continue;
        const tried = await this.copy(part);
        this.note.run(part.blobName, tried);
        if (tried === 'failed') failures[before ? 'lost' : 'doubtful']++;
      }
    }
    return failures;
  }

  close(): void {
    this.notebook.close();
  }

  private async copy({ blobName: name, bytes: plainBytes }: FilePartRow): Promise<Tried> {
    const range = { start: 0, end: sealedSizeOf(plainBytes) };
    const bytes = await this.blobs.get(name, range).catch(error => {
      if (error instanceof Outage) throw error;
    });
    if (!bytes) return 'failed';
    await this.backup.add({ kind: 'blob', name, bytes });
    this.progress.add(plainBytes);
    return 'copied';
  }
}
