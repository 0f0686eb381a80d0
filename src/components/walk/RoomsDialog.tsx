import type { Palace, Wing } from '@palace/domain';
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

  const renderWing = ({ item: wing }: { item: Wing }): ReactElement => (
    <View className="pt-4">
      <RowGroup title={wing.title}>
        {wing.rooms.map(({ id, title, isCorridor, memoryCount: count }) => (
          <Row
            key={id}
            label={isCorridor ? t('walk.back.corridor') : title}
            detail={isCorridor ? wing.title : t('count.memories', { count })}
            {...jumping(id)}
          />
        ))}
      </RowGroup>
    </View>
  );

  return (
    <Dialog holdsList title={t('walk.rooms')} onClose={onClose}>
      <FlatList
        data={palace.wings}
        initialNumToRender={5}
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
        renderItem={renderWing}
      />
    </Dialog>
  );
}
