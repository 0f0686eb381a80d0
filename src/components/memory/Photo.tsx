import type { PictureSize } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { keptPictureQuery, pictureQuery } from '@/lib/api/pictures';

interface Props {
  memoryId: string;
  /** The memory's `pictureVersion`. */
  version?: number;
  size: PictureSize;
  /** Shown whole. Otherwise it fills its box, as a thumbnail does. */
  whole?: boolean;
  /** With none it is decoration. */
  label?: string;
  className?: string;
}

function Copy({
  memoryId,
  version,
  size,
  whole,
  ifKept,
}: Props & { ifKept?: boolean }): ReactElement | null {
  const { data: uri } = useQuery(
    (ifKept ? keptPictureQuery : pictureQuery)(memoryId, size, version),
  );
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      resizeMode={whole ? 'contain' : 'cover'}
      className="absolute h-full w-full"
    />
  );
}

/** The best copy at hand shows until the wanted one has come, or if that never does. */
export function Photo({ label, className, ...copy }: Props): ReactElement {
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...meaning} className={clsx('overflow-hidden', className)}>
      <Copy {...copy} size="wall" />
      {copy.size !== 'wall' && (
        <>
          <Copy {...copy} ifKept size={copy.size === 'full' ? 'near' : 'full'} />
          <Copy {...copy} />
        </>
      )}
    </View>
  );
}
