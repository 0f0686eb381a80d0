import type { ReadBytes } from '@palace/domain';
import BlobUtil from 'react-native-blob-util';

import type { PickedFile } from './files';
import { erase, pathOf, scratchPath } from './local-files';

declare function atob(base64: string): string;

/** The library reads only whole files, so the part is cut out first. */
export const readerOf =
  ({ uri }: PickedFile): ReadBytes =>
  async ({ start, end }) => {
    const part = scratchPath('part');
    try {
      await BlobUtil.fs.slice(pathOf(uri), part, start, end);
      const text = atob(await BlobUtil.fs.readFile(part, 'base64'));
      return new Uint8Array(text.length).map((_, at) => text.charCodeAt(at));
    } finally {
      await erase(part);
    }
  };

export const sha256Of = ({ uri }: PickedFile): Promise<string> =>
  BlobUtil.fs.hash(pathOf(uri), 'sha256');
