import type { Memory, PictureSize } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { pictureQuery } from '@/lib/api/pictures';
import { codeOf } from '@/lib/api/problem';

import { OfflineNote } from '../offline/OfflineNote';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Photo } from './Photo';

interface Props {
  memory: Memory;
  size: PictureSize;
  label: string;
  onZoom: () => void;
}

/** Fills its parent with the photo, which a tap enlarges. */
export function MemoryPhoto({ memory, size, label, onZoom }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, pictureVersion } = memory;
  const picture = useQuery(pictureQuery(id, size, pictureVersion));
  const hasSmallCopy = useQuery(pictureQuery(id, 'wall', pictureVersion)).isSuccess;

  function whyMissing(): ReactElement {
    const code = codeOf(picture.error);
    if (code === 'network')
      return <OfflineNote text={t(hasSmallCopy ? 'offline.smallerCopy' : 'offline.noPicture')} />;
    if (code === 'file_unsupported') return <Notice text={t('offline.noPreview')} />;
    return (
      <Notice alarming text={t('memory.noPicture')}>
        <Button kind="soft" label={t('common.retry')} onPress={picture.refetch} />
      </Notice>
    );
  }

  return (
    <View className="flex-1">
      <Pressable accessible={false} tabIndex={-1} onPress={onZoom} className="flex-1">
        <Photo
          whole
          memoryId={id}
          version={pictureVersion}
          size={size}
          label={label}
          className="flex-1"
        />
      </Pressable>
      {picture.error && (
        <View pointerEvents="box-none" className="absolute inset-x-3 bottom-3">
          {whyMissing()}
        </View>
      )}
    </View>
  );
}
