import type { Room, Wing } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWingTexts } from '@/hooks/use-language';
import { addRoom } from '@/lib/api/building';

import { Dialog } from '../ui/dialog';
import { NameForm } from '../ui/name-form';

interface Props {
  wing: Wing;
  onAdded: (room: Room) => void;
  onClose: () => void;
}

export function AddRoomDialog({ wing, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { roomNames } = useWingTexts()[wing.theme];
  return (
    <Dialog title={t('build.addRoomTo', { wing: wing.title })} onClose={onClose}>
      <NameForm
        label={t('build.roomName')}
        submitLabel={t('build.addThisRoom')}
        suggestions={roomNames.filter(name => !wing.rooms.some(room => room.title === name))}
        save={title => addRoom(wing.id, title)}
        onSaved={onAdded}
        autoFocus
      />
    </Dialog>
  );
}
