import type { Memory, PictureSize } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { pictureQuery } from '@/lib/api/pictures';

import { Button } from '../ui/button';
import { Glass, GlassButton } from '../ui/glass';
import { Notice } from '../ui/notice';
import { Photo } from './Photo';

const ZoomView = lazy(async () => ({ default: (await import('./ZoomView')).ZoomView }));

interface Props {
  memory: Memory;
  size: PictureSize;
  label: string;
}

/** Fills its parent with the photo, which a tap enlarges. */
export function MemoryPhoto({ memory, size, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, pictureVersion } = memory;
  const picture = useQuery(pictureQuery(id, size, pictureVersion));
  const [isZooming, setIsZooming] = useState(false);
  const handleZoom = (): void => setIsZooming(true);
  return (
    <View className="flex-1">
      <Pressable accessible={false} tabIndex={-1} onPress={handleZoom} className="flex-1">
        <Photo
          whole
          memoryId={id}
          version={pictureVersion}
          size={size}
          label={label}
          className="flex-1"
        />
      </Pressable>
      {picture.isError ? (
        <View className="absolute inset-x-3 bottom-3">
          <Notice alarming text={t('memory.noPicture')}>
            <Button kind="soft" label={t('common.retry')} onPress={picture.refetch} />
          </Notice>
        </View>
      ) : (
        <Glass className="absolute bottom-3 right-3">
          <GlassButton iconOnly icon={ZoomIn} label={t('memory.lookCloser')} onPress={handleZoom} />
        </Glass>
      )}
      <Suspense>
        {isZooming && (
          <ZoomView memory={memory} label={label} onClose={() => setIsZooming(false)} />
        )}
      </Suspense>
    </View>
  );
}
