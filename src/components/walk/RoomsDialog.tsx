import type { Palace } from '@palace/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Dialog } from '../ui/dialog';
import { Row, RowGroup } from '../ui/rows';

interface Props {
  palace: Palace;
  spaceId: string;
  onJump: (spaceId: string) => void;
  onOverview: () => void;
  onClose: () => void;
}

export function RoomsDialog({ palace, spaceId, onJump, onOverview, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const jumping = (id: string) => ({
    current: id === spaceId || undefined,
    onPress: () => onJump(id),
  });
  return (
    <Dialog holdsList title={t('walk.rooms')} onClose={onClose}>
      <FlatList
        data={palace.wings}
        contentContainerClassName="px-5 pb-5 pt-1"
        ListHeaderComponent={
          <RowGroup>
            <Row icon={Landmark} label={t('common.toOverview')} onPress={onOverview} />
            <Row icon={DoorOpen} label={t('walk.entranceHall')} {...jumping(palace.id)} />
          </RowGroup>
        }
        renderItem={({ item: wing }) => (
          <View className="pt-4">
            <RowGroup title={wing.title}>
              {wing.rooms.map(room => (
                <Row
                  key={room.id}
                  label={room.isCorridor ? t('walk.back.corridor') : room.title}
                  detail={
                    room.isCorridor ? wing.title : t('count.memories', { count: room.memoryCount })
                  }
                  {...jumping(room.id)}
                />
              ))}
            </RowGroup>
          </View>
        )}
      />
    </Dialog>
  );
}
