import type { ReactElement } from 'react';

import type { SilentVideoProps } from './sound-types';

const FILL = { width: '100%', height: '100%', objectFit: 'fill' } as const;

/** Fills its parent and plays once. */
export function SilentVideo({ source, matrix, onOver }: SilentVideoProps): ReactElement {
  return (
    <video
      src={source.uri}
      muted
      autoPlay
      playsInline
      disablePictureInPicture
      onEnded={onOver}
      onError={onOver}
      style={{ ...FILL, transform: `matrix3d(${matrix.join()})` }}
    />
  );
}
