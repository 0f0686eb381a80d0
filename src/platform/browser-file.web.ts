import type { MediaKind, PickedFile } from './files';

/** A chooser can be told to show all files, so it may give another kind than was asked for. */
export function pickedFileOf(blob: File, path = '', asked: MediaKind = 'photo'): PickedFile {
  const kind = blob.type.startsWith('video/')
    ? 'video'
    : blob.type.startsWith('image/')
    ? 'photo'
    : asked;
  const { name, size: bytes } = blob;
  return { kind, blob, name, path: path || name, bytes, uri: URL.createObjectURL(blob) };
}
