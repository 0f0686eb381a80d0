import type { Memory } from '@palace/domain';
import type { Stop } from '@palace/scene/protocol';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useIsCramped, useIsWide, useTextWidth } from '@/hooks/use-layout';
import { useMemoryText } from '@/hooks/use-memory-text';
import type { Visit } from '@/hooks/use-spaces';
import { ADD_DOOR_ID, doorsOf, exhibitsOf } from '@/lib/walk/spaces';

import { Photo } from '../memory/Photo';
import { Button } from '../ui/button';
import { Grid } from '../ui/grid';
import { Notice } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';
import { Heading, Text } from '../ui/text';

const TILE_MIN_PX = 250;

function MemoryTile({ memory, onOpen }: { memory: Memory; onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isStacked = useIsCramped() || isWide;
  const { title, date } = useMemoryText()(memory);
  // A frame is the usual form, so only the others are named.
  const form = memory.displayForm !== 'frame' && t(`displayForm.${memory.displayForm}`);
  const details = [date, form].filter(Boolean);
  return (
    <Pressable
      role="button"
      aria-label={[title, ...details].join(', ')}
      onPress={onOpen}
      className={`grow gap-3 rounded-card border border-border bg-card p-2 hover:bg-accent active:bg-accent ${
        isStacked ? '' : 'flex-row items-center'
      }`}
    >
      <Photo
        whole
        memoryId={memory.id}
        size="wall"
        className={`rounded-field ${isStacked ? 'aspect-[4/3]' : 'h-28 w-28'}`}
      />
      <View className={isStacked ? 'px-2 pb-2' : 'flex-1'}>
        <Text bold size="lead" numberOfLines={3}>
          {title}
        </Text>
        <Text tone="subtle">{details.join(' · ')}</Text>
      </View>
    </Pressable>
  );
}

interface Props {
  visit: Visit;
  /** Why the scene is not shown, if that was not the visitor's choice. */
  reason?: string;
  onChoose: (stop: Stop) => void;
  onHang?: () => void;
}

/** All that the scene offers, as plain buttons. */
export function SpaceList({
  visit: { space, memories },
  reason,
  onChoose,
  onHang,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const columns = Math.min(4, Math.floor(useTextWidth() / TILE_MIN_PX));
  const hung = exhibitsOf(space).flatMap(({ id }) => memories.filter(memory => memory.id === id));
  return (
    <ScrollView key={space.id}>
      <View
        className={`w-full gap-5 self-center px-5 pb-8 pt-4 ${
          space.kind === 'hall' ? 'max-w-reading' : 'max-w-page'
        }`}
      >
        {!!reason && <Notice text={reason} />}
        <View className={isWide ? 'flex-row items-center justify-between gap-6' : 'gap-4'}>
          <View className="shrink">
            <Heading level={1} aria-live="polite">
              {space.title}
            </Heading>
            <Text tone="subtle">
              {space.kind === 'hall' && t('walk.entranceHall')}
              {space.kind !== 'hall' &&
                (hung.length > 0
                  ? t('count.memories', { count: hung.length })
                  : t(`walk.empty.${space.kind}`))}
            </Text>
          </View>
          {onHang && <Button icon={ImagePlus} label={t('common.hangPhoto')} onPress={onHang} />}
        </View>
        {hung.length > 0 && (
          <Grid columns={isWide ? columns : 1}>
            {hung.map(memory => (
              <MemoryTile
                key={memory.id}
                memory={memory}
                onOpen={() => onChoose({ kind: 'exhibit', id: memory.id })}
              />
            ))}
          </Grid>
        )}
        <View className="max-w-reading">
          <RowGroup title={t('walk.doors')}>
            {doorsOf(space).map(({ id, sign }) => (
              <Row
                key={id}
                icon={id === ADD_DOOR_ID ? Plus : DoorOpen}
                label={sign}
                onPress={() => onChoose({ kind: 'door', id })}
              />
            ))}
          </RowGroup>
        </View>
      </View>
    </ScrollView>
  );
}
