import { type Memory, type Palace, type Room, SLOTS_PER_ROOM } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/use-user';
import { roomMemoriesQuery } from '@/lib/api/queries';
import { mayArrange } from '@/lib/palace/sites';
import { isAmong } from '@/stores/arranging';

import { Audience } from '../sharing/Audience';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Notice, ProblemNotice } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';
import { Text } from '../ui/text';
import { PlaceGrid } from './PlaceGrid';
import { RoomPicker } from './RoomPicker';

interface Props {
  palace: Palace;
  /** The room that it opens on. */
  firstRoom: Room;
  chosen: Memory[];
  busy: boolean;
  error: unknown;
  onMove: (room: Room, slot?: number) => void;
  onSwap: (other: Memory) => void;
  onClose: () => void;
}

/** Moves without walking: a room, then a place in it. */
export function MoveDialog({
  palace,
  firstRoom,
  chosen,
  busy,
  error,
  onMove,
  onSwap,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [room, setRoom] = useState(firstRoom);
  const [isPicking, setIsPicking] = useState(false);
  const { data: hung, error: loadError } = useQuery(roomMemoriesQuery(room.id));
  const staying = hung?.filter(({ id }) => !isAmong(chosen, id)) ?? [];
  const fits = staying.length + chosen.length <= SLOTS_PER_ROOM;
  const isOne = chosen.length === 1;
  const isFromElsewhere = chosen.some(({ roomId }) => roomId !== room.id);

  function handleRoom(picked: Room): void {
    setRoom(picked);
    setIsPicking(false);
  }

  const swapWith = (other: Memory) =>
    isOne && staying.includes(other) && mayArrange(palace, other, user.id)
      ? () => onSwap(other)
      : undefined;

  if (isPicking)
    return (
      <RoomPicker
        palace={palace}
        currentId={room.id}
        onChoose={handleRoom}
        onClose={() => setIsPicking(false)}
      />
    );
  return (
    <Dialog
      title={t('arrange.moveTitle', { count: chosen.length })}
      onClose={onClose}
      footer={
        <>
          <ProblemNotice error={error ?? loadError} />
          {fits && (
            <Button label={t('arrange.firstFree')} busy={busy} onPress={() => onMove(room)} />
          )}
        </>
      }
    >
      <RowGroup>
        <Row
          icon={DoorOpen}
          label={t('form.room')}
          detail={room.title}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isFromElsewhere && <Audience room={room} />}
      {/* A swap sends the other memory to where this one hangs. */}
      {isFromElsewhere && isOne && staying.some(swapWith) && (
        <Audience room={{ id: chosen[0].roomId }} />
      )}
      {fits || isOne ? (
        <Text>{t(isOne ? 'arrange.placeOne' : 'arrange.placeMany')}</Text>
      ) : (
        <Notice text={t('arrange.tooFew')} />
      )}
      {hung && (
        <PlaceGrid
          hung={hung}
          chosen={chosen}
          onPlace={fits ? slot => onMove(room, slot) : undefined}
          swapWith={swapWith}
        />
      )}
    </Dialog>
  );
}
