import {
  PHOTO_MAX_BYTES,
  PICTURE_SIDE_PX,
  VIDEO_MAX_BYTES,
  VIDEO_MAX_SECONDS,
} from '@palace/domain';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { FileSource, PickedFile, PickOutcome, PickRequest } from './files';
import { bytesAt } from './local-files';
import { shrinkPhoto } from './local-picture';
import { dropScratch, withoutSpareCopies } from './scratch';

export const HAS_CAMERA: boolean = true;
export const HAS_FOLDERS: boolean = false;

const SHRUNK_VIDEO_SIDE_PX = 1920;

/** What the file picker hands over is lent only for a while, on Android as a `content:` address. */
async function localCopy(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  return copy.localUri;
}

function listed(
  asked: PickRequest['kind'],
  given: { uri: string; name?: string | null; type?: string | null; seconds?: number },
): PickedFile {
  const isVideo = given.type ? given.type.startsWith('video/') : asked === 'video';
  const kind = isVideo ? 'video' : 'photo';
  return { kind, name: given.name ?? kind, uri: given.uri, bytes: 0, seconds: given.seconds };
}

async function fromFiles({ kind, several }: PickRequest): Promise<PickOutcome> {
  const chosen = await pick({ type: [types.images, types.video], allowMultiSelection: several });
  return chosen.map(file => listed(kind, file));
}

async function fromPhotos({ kind, source, several }: PickRequest): Promise<PickOutcome> {
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  // With no size asked for, and as it is stored, the file keeps its date.
  const {
    assets = [],
    didCancel,
    errorCode,
  } = await withoutSpareCopies(() =>
    launch({
      mediaType: kind,
      // Zero is any number.
      selectionLimit: several ? 0 : 1,
      assetRepresentationMode: 'current',
      videoQuality: 'high',
      // A camera overshoots its limit by a few frames.
      durationLimit: VIDEO_MAX_SECONDS - 1,
    }),
  );
  if (didCancel) return 'cancelled';
  if (errorCode === 'permission') return 'denied';
  if (!assets.length) return 'unavailable';
  return assets.map(({ uri = '', fileName, type, duration }) =>
    listed(kind, { uri, name: fileName, type, seconds: duration }),
  );
}

/** Shrinking costs detail and may lose the date, so it is only for what would be refused. */
async function withinLimits(file: PickedFile): Promise<PickedFile> {
  const isVideo = file.kind === 'video';
  const fits = file.bytes <= (isVideo ? VIDEO_MAX_BYTES : PHOTO_MAX_BYTES);
  if (fits || (file.seconds ?? 0) > VIDEO_MAX_SECONDS) return file;
  const shrinking = isVideo
    ? Video.compress(file.uri, { maxSize: SHRUNK_VIDEO_SIDE_PX })
    : shrinkPhoto(file.uri, PICTURE_SIDE_PX.full, { quality: 0.9 });
  const uri = await shrinking.catch(() => file.uri);
  // The compressor may also give the file back. It is then refused for its size, by name.
  if (uri === file.uri) return file;
  await dropScratch(file);
  const name = file.name.replace(/(\.\w+)?$/, isVideo ? '.mp4' : '.jpg');
  return { ...file, name, uri, bytes: await bytesAt(uri) };
}

async function madeReady(file: PickedFile, source: FileSource): Promise<PickedFile> {
  const uri = source === 'files' ? await localCopy(file.uri, file.name) : file.uri;
  return withinLimits({ ...file, uri, bytes: await bytesAt(uri) });
}

export async function pickFiles(request: PickRequest): Promise<PickOutcome> {
  try {
    const outcome = await (request.source === 'files' ? fromFiles(request) : fromPhotos(request));
    if (typeof outcome === 'string') return outcome;
    if (outcome.length === 1) return [await madeReady(outcome[0], request.source)];
    const files: PickedFile[] = [];
    // One of many that can't be had stays in the list, to be reported by name.
    for (const file of outcome) files.push(await madeReady(file, request.source).catch(() => file));
    return files;
  } catch (error) {
    const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return isCancelled ? 'cancelled' : 'unavailable';
  }
}
