import type { Palace, Room, Wing } from '@palace/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Landmark from 'lucide-react-native/icons/landmark';
import Move from 'lucide-react-native/icons/move';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Dialog } from '../ui/dialog';
import { Row, RowGroup } from '../ui/rows';
import { Heading } from '../ui/text';

interface Props {
  palace: Palace;
  spaceId: string;
  onJump: (spaceId: string) => void;
  onOverview: () => void;
  onFind: () => void;
  onArrange?: () => void;
  onVisitors?: () => void;
  onClose: () => void;
}

export function RoomsDialog({
  palace,
  spaceId,
  onJump,
  onOverview,
  onFind,
  onArrange,
  onVisitors,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const jumping = (id: string) => ({
    current: id === spaceId || undefined,
    onPress: () => onJump(id),
  });

  function renderPlace({ wing, room }: { wing: Wing; room: Room }): ReactElement {
    if (!room.isCorridor) {
      return (
        <Row
          label={room.title}
          detail={t('count.memories', { count: room.memoryCount })}
          {...jumping(room.id)}
        />
      );
    }
    return (
      <View className="gap-1 pt-5">
        <Heading level={3} tone="primary" className="mx-3 border-b border-border pb-2">
          {wing.title}
        </Heading>
        <Row label={t('walk.back.corridor')} detail={wing.title} {...jumping(room.id)} />
      </View>
    );
  }

  return (
    <Dialog holdsList title={t('walk.rooms')} onClose={onClose}>
      <FlatList
        data={palace.wings.flatMap(wing => wing.rooms.map(room => ({ key: room.id, wing, room })))}
        initialNumToRender={16}
        contentContainerClassName="px-5 pb-5 pt-1"
        ListHeaderComponent={
          <RowGroup>
            {onArrange && <Row icon={Move} label={t('arrange.startHere')} onPress={onArrange} />}
            {onVisitors && <Row icon={Users} label={t('access.title')} onPress={onVisitors} />}
            <Row icon={Search} label={t('find.title')} onPress={onFind} />
            <Row icon={Landmark} label={t('common.toOverview')} onPress={onOverview} />
            <Row icon={DoorOpen} label={t('walk.entranceHall')} {...jumping(palace.id)} />
          </RowGroup>
        }
        renderItem={({ item }) => renderPlace(item)}
      />
    </Dialog>
  );
}
