import type { PhotoSource, PickOutcome } from './files';

/** A phone's browser offers the camera in its own file chooser. */
export const PHOTO_SOURCES: PhotoSource[] = ['library'];

// One input, kept for good: Safari drops the event of an input that was collected meanwhile.
const input = Object.assign(document.createElement('input'), {
  type: 'file',
  accept: 'image/*',
  hidden: true,
});

export function pickPhoto(_source: PhotoSource): Promise<PickOutcome> {
  return new Promise(resolve => {
    input.value = '';
    input.oncancel = () => resolve('cancelled');
    input.onchange = () => {
      const blob = input.files?.[0];
      resolve(
        blob
          ? { blob, name: blob.name, bytes: blob.size, uri: URL.createObjectURL(blob) }
          : 'cancelled',
      );
    };
    document.body.append(input);
    input.click();
  });
}
