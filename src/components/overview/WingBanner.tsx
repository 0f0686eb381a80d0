import type { Wing } from '@palace/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useWingTexts } from '@/hooks/use-language';
import { useIsCramped, useIsWide } from '@/hooks/use-layout';
import { memoryCountOf, roomsOf } from '@/lib/palace/sites';

import { WingPicture } from '../palace/WingPicture';
import { Button } from '../ui/button';
import { Heading, Text } from '../ui/text';

interface Props {
  wing: Wing;
  onEnter: () => void;
  onEdit?: () => void;
}

export function WingBanner({ wing, onEnter, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { blurb } = useWingTexts()[wing.theme];
  const isCramped = useIsCramped();
  // Large text needs the whole line, so the pencil then lies on the picture.
  const pencil = onEdit && (
    <Button
      kind="plain"
      iconOnly
      icon={Pencil}
      label={t('build.editWing', { title: wing.title })}
      onPress={onEdit}
      className={isCramped ? undefined : '-mr-2'}
    />
  );
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-card ${
        isWide ? 'flex-row' : ''
      }`}
    >
      {/* The button beside it does the same for keyboards and screen readers. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onEnter}
        className={`active:opacity-70 ${isWide ? 'w-1/2' : ''}`}
      >
        <WingPicture theme={wing.theme} className="aspect-[2/1] grow" />
      </Pressable>
      {isCramped && <View className="absolute right-2 top-2 rounded-button bg-card">{pencil}</View>}
      <View className={isWide ? 'flex-1 justify-center gap-4 p-8' : 'gap-3 p-4'}>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-0.5">
            <Heading level={2} size={isWide ? 'title' : undefined}>
              {wing.title}
            </Heading>
            {isWide && <Text size="lead">{blurb}</Text>}
            <Text tone="subtle">
              {t('count.rooms', { count: roomsOf(wing).length })} ·{' '}
              {t('count.memories', { count: memoryCountOf(wing) })}
            </Text>
          </View>
          {!isCramped && pencil}
        </View>
        <Button
          kind="soft"
          icon={Footprints}
          label={t('overview.corridor')}
          name={`${t('overview.corridor')}, ${wing.title}`}
          onPress={onEnter}
          className={isWide ? 'self-start' : undefined}
        />
      </View>
    </View>
  );
}
