import { ALL_SLOTS, type Memory } from '@palace/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';
import { useMemoryText } from '@/hooks/use-memory-text';
import { isAmong } from '@/stores/arranging';

import { Photo } from '../memory/Photo';
import { Grid } from '../ui/grid';
import { Text } from '../ui/text';
import { Tick } from '../ui/tick';

interface Props {
  hung: Memory[];
  chosen: Memory[];
  /** None where the chosen memories would not fit. */
  onPlace?: (slot: number) => void;
  /** What tapping this memory does, if anything. */
  swapWith: (memory: Memory) => (() => void) | undefined;
}

/** A room's places in walking order. */
export function PlaceGrid({ hung, chosen, onPlace, swapWith }: Props): ReactElement {
  const { t } = useTranslation();
  const describe = useMemoryText();

  function renderPlace(slot: number): ReactElement {
    const place = slot + 1;
    const memory = hung.find(({ slotIndex }) => slotIndex === slot);
    const isChosen = !!memory && isAmong(chosen, memory.id);
    const onPress = memory ? swapWith(memory) : onPlace && (() => onPlace(slot));
    const label = memory
      ? t(onPress ? 'arrange.swapPlace' : 'arrange.takenPlace', {
          place,
          title: describe(memory).title,
        })
      : t('arrange.emptyPlace', { place });
    return (
      <Pressable
        key={slot}
        role="button"
        aria-label={label}
        disabled={!onPress}
        onPress={onPress}
        className={clsx(
          'aspect-square items-center justify-center overflow-hidden rounded-button active:opacity-70',
          memory ? 'bg-accent' : 'border border-dashed border-outline',
          onPress && (memory ? 'hover:opacity-80' : 'hover:bg-accent'),
          !onPress && !isChosen && 'opacity-50',
        )}
      >
        {memory ? (
          <Photo
            memoryId={memory.id}
            version={memory.pictureVersion}
            size="wall"
            className="absolute h-full w-full"
          />
        ) : (
          <Text size="label" tone="primary">
            {place}
          </Text>
        )}
        {isChosen && (
          <View className="absolute h-full w-full items-center justify-center bg-scrim">
            <Tick on />
          </View>
        )}
      </Pressable>
    );
  }

  return <Grid columns={useIsWide() ? 5 : 4}>{ALL_SLOTS.map(renderPlace)}</Grid>;
}
