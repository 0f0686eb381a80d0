import type { Stop } from '@palace/scene/protocol';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsWide, useTextWidth } from '@/hooks/use-layout';
import type { Visit } from '@/hooks/use-spaces';
import { useUser } from '@/hooks/use-user';
import { mayArrange } from '@/lib/palace/sites';
import { ADD_DOOR_ID, doorsOf, exhibitsOf } from '@/lib/walk/spaces';
import { isAmong, setChosen, useArranging } from '@/stores/arranging';

import { Button } from '../ui/button';
import { Grid } from '../ui/grid';
import { Notice } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';
import { Heading, Text } from '../ui/text';
import { MemoryTile } from './MemoryTile';

const TILE_MIN_PX = 250;

interface Props {
  visit: Visit;
  /** Why the scene is not shown, if that was not the visitor's choice. */
  reason?: string;
  onChoose: (stop: Stop) => void;
  onHang?: () => void;
  onArrange?: () => void;
  onVisitors?: () => void;
}

/** All that the scene offers, as plain buttons. */
export function SpaceList({
  visit: { site, space, memories },
  reason,
  onChoose,
  onHang,
  onArrange,
  onVisitors,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const columns = Math.min(4, Math.floor(useTextWidth() / TILE_MIN_PX));
  const hung = exhibitsOf(space).flatMap(({ id }) => memories.filter(memory => memory.id === id));
  const user = useUser();
  const chosen = useArranging(arranging => arranging.chosen);
  const choosable = chosen ? hung.filter(memory => mayArrange(site.palace, memory, user.id)) : [];
  const unchosen = choosable.filter(({ id }) => !isAmong(chosen, id));

  const tools = chosen ? (
    choosable.length > 1 && (
      <Button
        kind="soft"
        label={t(unchosen.length ? 'arrange.chooseAll' : 'arrange.chooseNone')}
        onPress={() => setChosen(unchosen.length ? [...chosen, ...unchosen] : [])}
        className="grow"
      />
    )
  ) : (
    <>
      {onHang && (
        <Button icon={ImagePlus} label={t('common.hangPhoto')} onPress={onHang} className="grow" />
      )}
      {onArrange && (
        <Button
          kind="soft"
          icon={Move}
          label={t('arrange.start')}
          name={t('arrange.startHere')}
          onPress={onArrange}
          className="grow"
        />
      )}
      {onVisitors && (
        <Button
          kind="soft"
          icon={Users}
          label={t('access.title')}
          onPress={onVisitors}
          className="grow"
        />
      )}
    </>
  );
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
          <View className="shrink flex-row flex-wrap gap-3">{tools}</View>
        </View>
        {hung.length > 0 && (
          <Grid columns={isWide ? columns : 1}>
            {hung.map(memory => (
              <MemoryTile
                key={memory.id}
                memory={memory}
                chosen={choosable.includes(memory) ? isAmong(chosen, memory.id) : undefined}
                onPress={() => onChoose({ kind: 'exhibit', id: memory.id })}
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
