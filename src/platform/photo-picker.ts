import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoSource, PickOutcome } from './files';

export const PHOTO_SOURCES: PhotoSource[] = ['library', 'camera'];

export async function pickPhoto(source: PhotoSource): Promise<PickOutcome> {
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  // With no size or quality asked for, the file keeps its date. 'compatible' turns HEIC into JPEG.
  const { assets, didCancel, errorCode } = await launch({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return 'cancelled';
  if (errorCode === 'permission') return 'denied';
  const { uri, fileName = 'photo.jpg', fileSize = 0 } = assets?.[0] ?? {};
  return uri ? { uri, name: fileName, bytes: fileSize } : 'unavailable';
}
