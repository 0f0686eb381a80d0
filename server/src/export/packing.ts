import { parse } from 'node:path';

import { type ArchiveText, archiveText } from '@palace/locales/mail';

import type { ExportPermit } from '../access/exporting';
import { openRow, type Sealed } from '../infra/sealed-text';
import type { FileLabel } from '../infra/tables';
import { findFile } from '../media/files';
import type { Caller } from '../services';
import { extensionOf } from './extensions';
import { ArchiveNames } from './names';

export const OWN_FILES = { index: 'palace.json', guide: 'README.txt', losses: 'MISSING.txt' };

export interface PackedFile {
  id: string;
  key: Buffer;
  path: string;
  bytes: number;
  contentType: string;
  sha256: string | null;
  sentAs: string | null;
}

/** A file that is left out, with the path it would have had, or a record whose text is lost. */
type Loss = { recordId: string; path: string | null };

/** Where a file goes. With no title, it keeps the name that it was sent under. */
export interface Destination {
  recordId: string;
  folder: string;
  title: string;
  before?: string | null;
}

/** Collects the files of one archive while its records are written. */
export class Packing {
  readonly files: PackedFile[] = [];
  /** By the id of the file or the row. */
  readonly losses = new Map<string, Loss>();
  readonly text: ArchiveText;
  memoryCount = 0;
  private readonly names: ArchiveNames;
  private readonly folders = new Map<string, string>();

  constructor({ user }: Caller, private readonly damagedIds: Set<string>) {
    this.text = archiveText(user.locale);
    this.names = new ArchiveNames(this.text.untitled, Object.values(OWN_FILES));
  }

  /** The same `id` in the same parent is the same folder. */
  folder(parent: string, id: string, title = ''): string {
    const path = this.folders.get(parent + id) ?? this.names.folder(parent, title);
    this.folders.set(parent + id, path);
    return path;
  }

  ownFolder(parent: string, kind: keyof ArchiveText['folders']): string {
    return this.folder(parent, kind, this.text.folders[kind]);
  }

  /** One damaged row costs only its own words. */
  open<Value>(
    key: Buffer,
    table: string,
    row: { id: string; sealed: Sealed<Value> },
  ): Partial<Value> {
    try {
      return openRow(key, table, row);
    } catch {
      this.losses.set(row.id, { recordId: row.id, path: null });
      return {};
    }
  }

  /** Gives the file's path, or null if it is damaged or not the caller's to take. */
  async add(
    { db, user }: Caller,
    { key, role }: ExportPermit,
    id: string | null,
    { recordId, folder, title, before }: Destination,
  ): Promise<string | null> {
    const file = id && (await findFile(db, id, 'original'));
    if (!file || !file.sealed) return null;
    const label = this.open<FileLabel>(key, 'files', { id: file.id, sealed: file.sealed });
    if (role !== 'owner' && label.senderId !== user.id) return null;

    const { bytes, contentType } = file;
    const { sha256 = null, fileName: sentAs = null } = label;
    const name = [before, title || parse(sentAs ?? '').name].join(' ');
    const path = this.names.file(folder, name, extensionOf(contentType));
    if (this.damagedIds.has(file.id)) {
      this.losses.set(file.id, { recordId, path });
      return null;
    }
    this.files.push({ id: file.id, key, path, bytes, contentType, sha256, sentAs });
    return path;
  }
}
