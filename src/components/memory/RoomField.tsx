import { type Room, SLOTS_PER_ROOM, type Wing } from '@palace/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isFull, roomsToHangIn } from '@/lib/palace/sites';

import { AddRoomDialog } from '../palace/AddRoomDialog';
import { Audience } from '../sharing/Audience';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';

interface Props {
  wing: Wing;
  /** None in a wing that has no rooms. */
  room?: Room;
  mayBuild: boolean;
  onChange: (roomId: string) => void;
}

/** Where the memory will hang. For a full room it suggests a new one. */
export function RoomField({ wing, room, mayBuild, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'choose' | 'add'>();
  const handleClose = (): void => setDialog(undefined);

  function handleChoose({ id }: Room): void {
    onChange(id);
    handleClose();
  }

  const whenFull = mayBuild ? 'problem.room_full' : 'visiting.roomFull';
  const addButton = mayBuild && (
    <Button icon={Plus} label={t('build.addRoom')} onPress={() => setDialog('add')} />
  );
  return (
    <>
      {room && (
        <RowGroup>
          <Row
            icon={DoorOpen}
            label={t('form.room')}
            detail={room.title}
            onPress={() => setDialog('choose')}
          />
        </RowGroup>
      )}
      {room && <Audience room={room} />}
      {(!room || isFull(room)) && (
        <Notice text={t(room ? whenFull : 'form.noRoom', { slots: SLOTS_PER_ROOM })}>
          {addButton}
        </Notice>
      )}
      {dialog === 'choose' && (
        <Dialog title={t('form.chooseRoom')} onClose={handleClose} footer={addButton}>
          <RowGroup title={wing.title}>
            {roomsToHangIn(wing).map(each => (
              <Row
                key={each.id}
                label={each.title}
                detail={
                  isFull(each) ? t('form.full') : t('count.memories', { count: each.memoryCount })
                }
                current={each.id === room?.id}
                onPress={() => handleChoose(each)}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
      {dialog === 'add' && (
        <AddRoomDialog wing={wing} onAdded={handleChoose} onClose={handleClose} />
      )}
    </>
  );
}
