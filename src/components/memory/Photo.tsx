import type { PictureSize } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { pictureQuery } from '@/lib/api/pictures';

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

function Copy({ memoryId, version, size, whole }: Props): ReactElement | null {
  const { data: uri } = useQuery(pictureQuery(memoryId, size, version));
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      resizeMode={whole ? 'contain' : 'cover'}
      className="absolute h-full w-full"
    />
  );
}

/** The small copy, which is usually at hand, shows until a larger one has come. */
export function Photo({ label, className, ...copy }: Props): ReactElement {
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...meaning} className={clsx('overflow-hidden', className)}>
      <Copy {...copy} size="wall" />
      {copy.size !== 'wall' && <Copy {...copy} />}
    </View>
  );
}
