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
import { Image, Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { FileSource, MediaKind, PickedFile, PickOutcome } from './files';
import { bytesAt } from './local-files';

export const HAS_CAMERA: boolean = true;

const SHRUNK_VIDEO_SIDE_PX = 1920;

/** A `content:` address can't be read in parts, and is lent only for a while. */
async function localCopy(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  return copy.localUri;
}

async function fromFiles(kind: MediaKind): Promise<PickOutcome> {
  const [chosen] = await pick({ type: [types.images, types.video] });
  const name = chosen.name ?? kind;
  const uri = await localCopy(chosen.uri, name);
  const isVideo = chosen.type ? chosen.type.startsWith('video/') : kind === 'video';
  return { kind: isVideo ? 'video' : 'photo', name, uri, bytes: await bytesAt(uri) };
}

async function fromPhotos(kind: MediaKind, source: FileSource): Promise<PickOutcome> {
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  // With no size asked for, and as it is stored, the file keeps its date.
  const { assets, didCancel, errorCode } = await launch({
    mediaType: kind,
    assetRepresentationMode: 'current',
    videoQuality: 'high',
    // A camera overshoots its limit by a few frames.
    durationLimit: VIDEO_MAX_SECONDS - 1,
  });
  if (didCancel) return 'cancelled';
  if (errorCode === 'permission') return 'denied';
  const { uri: given, fileName: name = kind, duration } = assets?.[0] ?? {};
  if (!given) return 'unavailable';
  const uri = given.startsWith('content:') ? await localCopy(given, name) : given;
  return { kind, name, uri, bytes: await bytesAt(uri), seconds: duration };
}

/** Shrinking costs detail and may lose the date, so it is only for what would be refused. */
async function withinLimits(file: PickedFile): Promise<PickedFile> {
  const isVideo = file.kind === 'video';
  const fits = file.bytes <= (isVideo ? VIDEO_MAX_BYTES : PHOTO_MAX_BYTES);
  if (fits || (file.seconds ?? 0) > VIDEO_MAX_SECONDS) return file;
  const side = PICTURE_SIDE_PX.full;
  const uri = await (isVideo
    ? Video.compress(file.uri, { maxSize: SHRUNK_VIDEO_SIDE_PX })
    : Image.compress(file.uri, { maxWidth: side, maxHeight: side, quality: 0.9 }));
  return { ...file, uri, bytes: await bytesAt(uri) };
}

export async function pickFile(kind: MediaKind, source: FileSource): Promise<PickOutcome> {
  try {
    const outcome = await (source === 'files' ? fromFiles(kind) : fromPhotos(kind, source));
    return typeof outcome === 'string' ? outcome : await withinLimits(outcome);
  } catch (error) {
    const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return isCancelled ? 'cancelled' : 'unavailable';
  }
}
