import { pickedFileOf } from './browser-file.web';
import type { PickOutcome, PickRequest } from './files';

/** A phone's browser offers the camera in its own file chooser. */
export const HAS_CAMERA: boolean = false;
/** Phones and tablets have nothing to drag from, and their choosers give no folder. */
export const HAS_FOLDERS: boolean = matchMedia('(any-pointer: fine)').matches;

/** Systems know no type for some kinds that the server reads, so those go by their endings. */
const ACCEPTED = {
  photo: 'image/*,.heic,.heif,.hif,.avif,.webp,.tif,.tiff,.bmp',
  video:
    'video/*,.mov,.m4v,.mkv,.3gp,.3g2,.mts,.m2ts,.ts,.avi,.divx,.dv,.wmv,.asf,.mpg,.mpeg,.vob,.mod,.tod,.flv',
};

// One input, kept for good: Safari drops the event of an input that was collected meanwhile.
const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });

export function pickFiles({ kind, source, several }: PickRequest): Promise<PickOutcome> {
  return new Promise(resolve => {
    input.value = '';
    input.accept = kind === 'mixed' ? Object.values(ACCEPTED).join() : ACCEPTED[kind];
    input.multiple = several;
    input.webkitdirectory = source === 'folder';
    input.oncancel = () => resolve('cancelled');
    input.onchange = () => {
      const asked = kind === 'video' ? kind : 'photo';
      const files = Array.from(input.files ?? [], blob =>
        pickedFileOf(blob, blob.webkitRelativePath, asked),
      );
      resolve(files.length ? files : 'cancelled');
    };
    document.body.append(input);
    input.click();
  });
}
