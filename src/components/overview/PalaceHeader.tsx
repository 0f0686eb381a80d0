import type { Palace } from '@palace/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';
import { isOwn, memoryCountOf } from '@/lib/palace/sites';

import { Button } from '../ui/button';
import { Heading, Text } from '../ui/text';

interface Props {
  palace: Palace;
  onEnter: () => void;
  onFind: () => void;
  onRename?: () => void;
}

export function PalaceHeader({ palace, onEnter, onFind, onRename }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const memories = palace.wings.reduce((count, wing) => count + memoryCountOf(wing), 0);
  return (
    <View className={isWide ? 'flex-row items-center justify-between gap-6' : 'gap-4'}>
      <View className="shrink">
        <View className="flex-row items-center gap-1">
          <Heading level={1} size={isWide ? 'display' : undefined}>
            {palace.name}
          </Heading>
          {onRename && (
            <Button
              kind="plain"
              iconOnly
              icon={Pencil}
              label={t('build.renamePalace')}
              onPress={onRename}
            />
          )}
        </View>
        {!isOwn(palace) && <Text>{t('visiting.sharedBy', { name: palace.ownerName })}</Text>}
        <Text tone="subtle">
          {t('count.wings', { count: palace.wings.length })} ·{' '}
          {t('count.memories', { count: memories })}
        </Text>
      </View>
      <View className="shrink flex-row flex-wrap gap-3">
        <Button icon={DoorOpen} label={t('overview.enter')} onPress={onEnter} className="grow" />
        {memories > 0 && (
          <Button
            kind="soft"
            icon={Search}
            label={t('find.start')}
            name={t('find.title')}
            onPress={onFind}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
