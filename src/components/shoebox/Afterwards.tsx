import type { Memory, Room } from '@palace/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import Calendar from 'lucide-react-native/icons/calendar';
import PenLine from 'lucide-react-native/icons/pen-line';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCramped, useIsWide } from '@/hooks/use-layout';
import type { ShoeboxState } from '@/hooks/use-shoebox';
import { palacesQuery, roomMemoriesQuery } from '@/lib/api/queries';
import { roomsOf } from '@/lib/palace/sites';
import { removeUnusedRooms } from '@/lib/shoebox/hanging';
import { inLots } from '@/lib/shoebox/lots';
import type { ShoeboxRecord } from '@/lib/shoebox/records';

import { DateDialog } from '../arranging/DateDialog';
import { ListPage } from '../ui/list-page';
import { PeopleDialog } from '../arranging/PeopleDialog';
import { Button } from '../ui/button';
import { Grid } from '../ui/grid';
import { Notice, ProblemNotice } from '../ui/notice';
import { Heading, Text } from '../ui/text';
import { HeldFiles, SkippedFiles } from './FileReport';
import { HungTile } from './HungTile';

/** A row of tiles or, with a room, the heading over all of that room's. */
interface Line {
  id: string;
  memories: Memory[];
  room?: Room;
}

function useLines(hung: ShoeboxState['hung'], columns: number): { lines: Line[]; error: unknown } {
  const { data: palaces = [] } = useQuery(palacesQuery);
  const ids = new Set(hung.map(({ id }) => id));
  const roomIds = new Set(hung.map(({ roomId }) => roomId));
  const rooms = palaces
    .flatMap(({ wings }) => wings.flatMap(roomsOf))
    .filter(({ id }) => roomIds.has(id));
  const lists = useQueries({ queries: rooms.map(({ id }) => roomMemoriesQuery(id)) });
  const lines = rooms.flatMap((room, index): Line[] => {
    const memories = lists[index].data?.filter(({ id }) => ids.has(id)) ?? [];
    const rows = inLots(memories, columns).map(row => ({ id: row[0].id, memories: row }));
    return rows.length ? [{ id: room.id, room, memories }, ...rows] : [];
  });
  return { lines, error: lists.find(({ data, error }) => error && !data)?.error };
}

interface Props {
  record: ShoeboxRecord;
  shoebox: ShoeboxState;
  isFinishing: boolean;
  onFinish: () => void;
  onBack: () => void;
}

/** What was hung, to be given dates, people and stories. */
export function Afterwards({
  record,
  shoebox: { hung, held },
  isFinishing,
  onFinish,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneColumns = useIsCramped() ? 1 : 2;
  const columns = useIsWide() ? 4 : phoneColumns;
  const { lines, error } = useLines(hung, columns);
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const [dialog, setDialog] = useState<'date' | 'people'>();
  const all = lines.flatMap(({ room, memories }) => (room ? memories : []));
  const chosen = all.filter(({ id }) => chosenIds.has(id));
  const change = useMutation({
    mutationFn: (job: { send: () => Promise<void>; outcome: string }) => job.send(),
    onSuccess() {
      setDialog(undefined);
      setChosenIds(new Set());
    },
  });

  useEffect(() => {
    void removeUnusedRooms(record.id);
  }, [record.id, held.length]);

  const areChosen = (memories: Memory[]): boolean => memories.every(({ id }) => chosenIds.has(id));

  function toggle(memories: Memory[]): void {
    const next = new Set(chosenIds);
    const act = areChosen(memories) ? 'delete' : 'add';
    for (const { id } of memories) next[act](id);
    setChosenIds(next);
  }

  function show(next?: typeof dialog): void {
    if (!change.isPending) change.reset();
    setDialog(next);
  }

  /** With none chosen, it goes on where it was left. */
  function handleStories(): void {
    const untold = all.filter(({ story, voiceStatus }) => !story && !voiceStatus);
    const [memoryId, ...next] = ([chosen, untold].find(some => some.length) ?? all).map(
      ({ id }) => id,
    );
    navigation.navigate('EditMemory', {
      memoryId,
      ...(next.length > 0 && { nextIds: next.join() }),
    });
  }

  const renderLine = ({ room, memories }: Line): ReactElement =>
    room ? (
      <View className="flex-row flex-wrap items-center justify-between pt-2">
        <Heading level={2} size="lead">
          {room.title}
        </Heading>
        {memories.length < all.length && (
          <Button
            kind="plain"
            label={t(areChosen(memories) ? 'arrange.chooseNone' : 'shoebox.wholeRoom')}
            name={
              areChosen(memories) ? undefined : t('shoebox.wholeRoomNamed', { room: room.title })
            }
            onPress={() => toggle(memories)}
            className="-mr-3"
          />
        )}
      </View>
    ) : (
      <Grid columns={columns}>
        {memories.map(memory => (
          <HungTile
            key={memory.id}
            memory={memory}
            isChosen={chosenIds.has(memory.id)}
            onToggle={() => toggle([memory])}
          />
        ))}
      </Grid>
    );

  const stories = {
    icon: PenLine,
    label: t('shoebox.addStories'),
    onPress: handleStories,
    className: 'grow',
  };
  const footer = (
    <View className="gap-2">
      {change.isSuccess && !chosen.length && <Notice text={change.variables.outcome} />}
      {all.length > 0 && (
        <View className="flex-row flex-wrap items-center justify-between">
          <Text bold role="status">
            {t('arrange.chosen', { count: chosen.length })}
          </Text>
          <Button
            kind="plain"
            label={t(chosen.length ? 'arrange.chooseNone' : 'arrange.chooseAll')}
            onPress={() => toggle(chosen.length ? chosen : all)}
            className="-mr-3"
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {chosen.length > 0 ? (
          <>
            <Button
              icon={Calendar}
              label={t('form.date')}
              onPress={() => show('date')}
              className="grow"
            />
            <Button
              icon={Users}
              label={t('selection.people')}
              onPress={() => show('people')}
              className="grow"
            />
            <Button kind="soft" {...stories} />
          </>
        ) : (
          <>
            {all.length > 0 && <Button {...stories} />}
            <Button
              kind="soft"
              label={t('common.finish')}
              busy={isFinishing}
              onPress={onFinish}
              className="grow"
            />
          </>
        )}
      </View>
    </View>
  );
  const selection = {
    memoryIds: chosen.map(({ id }) => id),
    busy: change.isPending,
    error: change.error,
    onRun: (send: () => Promise<void>, outcome: string) => change.mutate({ send, outcome }),
    onClose: () => show(),
  };
  return (
    <>
      <ListPage
        title={t('shoebox.done', { count: hung.length })}
        onBack={onBack}
        items={lines}
        renderItem={renderLine}
        footer={footer}
      >
        <ProblemNotice error={error} />
        <HeldFiles held={held} />
        <SkippedFiles skipped={record.skipped} folded={hung.length > 0} />
        {hung.length > 0 && <Text tone="subtle">{t('shoebox.afterwards')}</Text>}
      </ListPage>
      {dialog === 'date' && <DateDialog {...selection} />}
      {dialog === 'people' && chosen.length > 0 && (
        <PeopleDialog palaceId={chosen[0].palaceId} {...selection} />
      )}
    </>
  );
}
