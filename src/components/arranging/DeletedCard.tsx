import type { DeletedMemory } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useIsCramped, useIsWide } from '@/hooks/use-layout';
import { useMemoryText } from '@/hooks/use-memory-text';
import { useSite } from '@/hooks/use-site';
import { deletedPictureQuery } from '@/lib/api/bin';

import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface Props {
  memory: DeletedMemory;
  isRestoring: boolean;
  onRestore: () => void;
  onErase: () => void;
}

export function DeletedCard({ memory, isRestoring, onRestore, onErase }: Props): ReactElement {
  const { t } = useTranslation();
  const { title: memoryTitle, date } = useMemoryText()(memory);
  const title =
    memory.kind === 'memory' ? memoryTitle : t(`earlier.${memory.kind}`, { title: memoryTitle });
  const { data: uri } = useQuery(deletedPictureQuery(memory));
  const room = useSite(memory.roomId ?? undefined).site?.room;
  const isWide = useIsWide();
  const origin = [date, room?.title].filter(Boolean).join(' · ');
  return (
    <View
      className={clsx(
        'gap-2 rounded-card border border-border bg-card p-2',
        isWide && 'flex-row items-center pr-4',
      )}
    >
      <View className={useIsCramped() ? 'gap-2' : 'shrink grow flex-row items-center gap-3'}>
        <View aria-hidden className="h-24 w-24 overflow-hidden rounded-button bg-accent">
          {!!uri && <Image source={{ uri }} className="h-full w-full" />}
        </View>
        <View className="shrink grow">
          <Text bold size="lead" numberOfLines={3}>
            {title}
          </Text>
          {!!origin && <Text tone="subtle">{origin}</Text>}
          <Text tone={memory.daysLeft <= 3 ? 'danger' : 'subtle'}>
            {t('bin.daysLeft', { count: memory.daysLeft })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          kind="soft"
          icon={Undo2}
          label={t('bin.restore')}
          name={t('bin.restoreNamed', { title })}
          busy={isRestoring}
          onPress={onRestore}
          className={isWide ? undefined : 'grow'}
        />
        <Button
          kind="caution"
          label={t('bin.erase')}
          name={t('bin.eraseNamed', { title })}
          onPress={onErase}
          className={isWide ? undefined : 'grow'}
        />
      </View>
    </View>
  );
}
