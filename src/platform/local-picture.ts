import { Image } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createVideoThumbnail, Image as Compressor } from 'react-native-compressor';

import type { PickedFile } from './files';
import { pathOf } from './local-files';
import type { Shape } from './locker-types';

async function withStill<Result>(
  file: PickedFile,
  read: (uri: string) => Promise<Result>,
): Promise<Result> {
  if (file.kind !== 'video') return read(file.uri);
  const path = pathOf((await createVideoThumbnail(file.uri)).path);
  return read(`file://${encodeURI(path)}`).finally(() => BlobUtil.fs.unlink(path));
}

/** Upright. It rejects where the phone can't read the file. */
export const measure = (file: PickedFile): Promise<Shape> =>
  withStill(
    file,
    uri =>
      new Promise((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
      ),
  );

/** An upright copy, or a video's first frame, as a data URL, which the scene's page can read. */
export const smallCopy = (file: PickedFile, sidePx: number): Promise<string> =>
  withStill(file, async uri => {
    const copy = await Compressor.compress(uri, {
      maxWidth: sidePx,
      maxHeight: sidePx,
      returnableOutputType: 'base64',
    });
    return `data:image/jpeg;base64,${copy.replace(/\s/g, '')}`;
  });
