import { type Palace, type Room, SLOTS_PER_ROOM, type Wing } from '@palace/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useAudience } from '@/hooks/use-audience';
import { isOwn, roomsToHangIn } from '@/lib/palace/sites';

import { AddRoomDialog } from '../palace/AddRoomDialog';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row, RowGroup } from '../ui/rows';
import { Text } from '../ui/text';

interface Props {
  palace: Palace;
  currentId?: string;
  /** Why a room is asked for. */
  reason?: string;
  onChoose: (room: Room) => void;
  onClose: () => void;
}

/** Any room of the palace in which the user may hang, or a new one. */
export function RoomPicker({ palace, currentId, reason, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const mayBuild = isOwn(palace);
  const audience = useAudience();
  const [addingTo, setAddingTo] = useState<Wing>();

  if (addingTo)
    return (
      <AddRoomDialog wing={addingTo} onAdded={onChoose} onClose={() => setAddingTo(undefined)} />
    );
  return (
    <Dialog holdsList title={t('form.chooseRoom')} onClose={onClose}>
      <FlatList
        data={palace.wings.filter(wing => mayBuild || roomsToHangIn(wing).length)}
        contentContainerClassName="px-5 pb-1 pt-1"
        ListHeaderComponent={
          reason ? (
            <Text role="status" className="pb-4">
              {reason}
            </Text>
          ) : null
        }
        renderItem={({ item: wing }) => (
          <View className="pb-4">
            <RowGroup title={wing.title}>
              {roomsToHangIn(wing).map(room => (
                <Row
                  key={room.id}
                  label={room.title}
                  detail={[
                    t('arrange.free', { count: SLOTS_PER_ROOM - room.memoryCount }),
                    audience.short(room),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  current={room.id === currentId || undefined}
                  onPress={() => onChoose(room)}
                />
              ))}
              {mayBuild && (
                <Button
                  kind="plain"
                  icon={Plus}
                  label={t('build.addRoom')}
                  name={t('build.addRoomTo', { wing: wing.title })}
                  onPress={() => setAddingTo(wing)}
                />
              )}
            </RowGroup>
          </View>
        )}
      />
    </Dialog>
  );
}
