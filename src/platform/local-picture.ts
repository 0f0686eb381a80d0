import { Image } from 'react-native';
import { createVideoThumbnail, Image as Compressor } from 'react-native-compressor';

import type { PickedFile } from './files';
import { erase, pathOf, uriOf } from './local-files';
import type { Shape } from './locker-types';

async function withStill<Result>(
  file: PickedFile,
  read: (uri: string) => Promise<Result>,
): Promise<Result> {
  if (file.kind !== 'video') return read(file.uri);
  const path = pathOf((await createVideoThumbnail(file.uri)).path);
  return read(uriOf(path)).finally(() => erase(path));
}

async function shapeOf(uri: string): Promise<Shape> {
  const { width, height } = await Image.getSize(uri);
  // So iOS answers for a file that is no picture.
  if (!width || !height) throw new Error('This is no picture');
  return { width, height };
}

/** An upright JPEG within `sidePx`, as its address or in base 64. */
export async function shrinkPhoto(
  uri: string,
  sidePx: number,
  options: Parameters<typeof Compressor.compress>[1],
): Promise<string> {
  // On iOS the compressor ends the whole app when it is given a file that it can't read.
  await shapeOf(uri);
  return Compressor.compress(uri, { ...options, maxWidth: sidePx, maxHeight: sidePx });
}

/** Upright. It rejects where the phone can't read the file. */
export const measure = (file: PickedFile): Promise<Shape> => withStill(file, shapeOf);

/** An upright copy, or a video's first frame, as a data URL, which the scene's page can read. */
export const smallCopy = (file: PickedFile, sidePx: number): Promise<string> =>
  withStill(file, async uri => {
    const copy = await shrinkPhoto(uri, sidePx, { returnableOutputType: 'base64' });
    return `data:image/jpeg;base64,${copy.replace(/\s/g, '')}`;
  });
