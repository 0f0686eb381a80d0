import type { FileSource, MediaKind, PickedFile, PickOutcome } from './files';

/** A phone's browser offers the camera in its own file chooser. */
export const HAS_CAMERA: boolean = false;

/** Systems know no type for some kinds that the server reads, so those go by their endings. */
const ACCEPTED = {
  photo: 'image/*,.heic,.heif,.hif,.avif,.webp,.tif,.tiff',
  video: 'video/*,.mov,.m4v,.mkv,.3gp,.mts,.avi',
};

// One input, kept for good: Safari drops the event of an input that was collected meanwhile.
const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });

/** A chooser can be told to show all files, so it may give the other kind. */
function described(blob: File, asked: MediaKind): PickedFile {
  const kind = blob.type.startsWith('video/')
    ? 'video'
    : blob.type.startsWith('image/')
    ? 'photo'
    : asked;
  return { kind, blob, name: blob.name, bytes: blob.size, uri: URL.createObjectURL(blob) };
}

export function pickFile(kind: MediaKind, _source: FileSource): Promise<PickOutcome> {
  return new Promise(resolve => {
    input.value = '';
    input.accept = ACCEPTED[kind];
    input.oncancel = () => resolve('cancelled');
    input.onchange = () => {
      const blob = input.files?.[0];
      resolve(blob ? described(blob, kind) : 'cancelled');
    };
    document.body.append(input);
    input.click();
  });
}
