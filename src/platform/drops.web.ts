import { SHOEBOX_MAX_FILES } from '@palace/domain';

import { pickedFileOf } from './browser-file.web';
import type { DropWatcher, PickedFile } from './files';

type Ignores = DropWatcher['ignores'];

const holdsFiles = ({ dataTransfer }: DragEvent): boolean =>
  !!dataTransfer?.types.includes('Files');

const isField = (target: EventTarget | null): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

// Left alone, a browser replaces the app with whatever is dropped on it. Text may go into a field.
for (const type of ['dragover', 'drop'] as const)
  window.addEventListener(type, event => {
    if (holdsFiles(event) || !isField(event.target)) event.preventDefault();
  });

/** A folder gives its entries a hundred at a time. */
async function* entriesIn(folder: FileSystemDirectoryEntry): AsyncGenerator<FileSystemEntry> {
  const reader = folder.createReader();
  const next = (): Promise<FileSystemEntry[]> => new Promise(reader.readEntries.bind(reader));
  for (let some = await next(); some.length; some = await next()) yield* some;
}

async function gather(
  entry: FileSystemEntry,
  files: PickedFile[],
  ignores: Ignores,
): Promise<void> {
  const { name, fullPath } = entry;
  const path = fullPath.slice(1);
  if (ignores(path)) return;
  try {
    if (entry.isFile) {
      const blob = await new Promise<File>((entry as FileSystemFileEntry).file.bind(entry));
      files.push(pickedFileOf(blob, path));
      return;
    }
    for await (const inner of entriesIn(entry as FileSystemDirectoryEntry)) {
      // One too many is enough to refuse a whole disk, without listing it.
      if (files.length > SHOEBOX_MAX_FILES) return;
      await gather(inner, files, ignores);
    }
  } catch {
    // It stays in the list with nothing to read, to be reported by name.
    files.push({ kind: 'photo', name, path, bytes: 0, uri: '' });
  }
}

async function filesIn({ items }: DataTransfer, ignores: Ignores): Promise<PickedFile[]> {
  // The items are gone once the event is over, so all are taken before anything is awaited.
  const given = Array.from(items, item => [item.webkitGetAsEntry(), item.getAsFile()] as const);
  const files: PickedFile[] = [];
  for (const [entry, blob] of given) {
    if (entry?.isDirectory) await gather(entry, files, ignores);
    else if (blob && !ignores(blob.name)) files.push(pickedFileOf(blob));
  }
  return files;
}

/** Reports files and folders that are dragged over the page, dropped or pasted, until the result is called. */
export function watchDrops({ ignores, onHover, onFiles }: DropWatcher): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal, capture: true };
  let entered: EventTarget | null = null;
  let isOwnPicture = false;

  function handleEnter(event: DragEvent): void {
    entered = event.target;
    onHover(holdsFiles(event) && !isOwnPicture);
  }

  function handleDrop(event: DragEvent): void {
    onHover(false);
    if (holdsFiles(event) && !isOwnPicture)
      void filesIn(event.dataTransfer!, ignores).then(onFiles);
    isOwnPicture = false;
  }

  function handlePaste(event: ClipboardEvent): void {
    const { clipboardData: pasted, target } = event;
    // A word processor copies a picture of the text along with it.
    if (!pasted?.files.length || (isField(target) && pasted.types.includes('text/plain'))) return;
    event.preventDefault();
    void filesIn(pasted, ignores).then(onFiles);
  }

  window.addEventListener('dragstart', () => (isOwnPicture = true), options);
  window.addEventListener('dragend', () => (isOwnPicture = false), options);
  window.addEventListener('dragenter', handleEnter, options);
  // Each element is left after the next is entered, so leaving the last one is leaving the page.
  window.addEventListener(
    'dragleave',
    ({ target }) => target === entered && onHover(false),
    options,
  );
  window.addEventListener('drop', handleDrop, options);
  window.addEventListener('paste', handlePaste, options);
  return () => watching.abort();
}
