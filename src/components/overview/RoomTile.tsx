import type { Room } from '@palace/domain';
import { clsx } from 'clsx';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';

import { Photo } from '../memory/Photo';
import { RoomSharing } from '../sharing/RoomSharing';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  room: Room;
  onEnter: () => void;
  onEdit?: () => void;
}

export function RoomTile({ room, onEnter, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const count = t('count.memories', { count: room.memoryCount });
  return (
    <View className="grow rounded-card border border-border bg-card">
      <View className="grow flex-row items-center">
        <Pressable
          role="button"
          aria-label={`${room.title}, ${count}`}
          onPress={onEnter}
          className={clsx(
            'flex-1 gap-3 self-stretch rounded-card hover:bg-accent active:bg-accent',
            isCramped ? 'p-3' : 'flex-row items-center p-2',
          )}
        >
          <View className="h-20 w-20 items-center justify-center overflow-hidden rounded-button bg-accent">
            {room.coverMemoryId ? (
              <Photo
                memoryId={room.coverMemoryId}
                version={room.coverPictureVersion ?? undefined}
                size="wall"
                className="h-20 w-20"
              />
            ) : (
              <Icon of={DoorOpen} tone="primary" size={32} />
            )}
          </View>
          <View className={isCramped ? undefined : 'flex-1'}>
            <Text bold numberOfLines={3}>
              {room.title}
            </Text>
            <Text tone="subtle">{count}</Text>
          </View>
        </Pressable>
        {onEdit && (
          <Button
            kind="plain"
            iconOnly
            icon={Pencil}
            label={t('build.editRoom', { title: room.title })}
            onPress={onEdit}
            className={isCramped ? 'absolute right-1 top-3' : 'mr-1'}
          />
        )}
      </View>
      <RoomSharing room={room} />
    </View>
  );
}

export function AddTile({
  label,
  name,
  onPress,
}: {
  label: string;
  name?: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      onPress={onPress}
      className="min-h-14 grow flex-row items-center justify-center gap-2 rounded-card border border-dashed border-outline p-4 hover:bg-accent active:bg-accent"
    >
      <Icon of={Plus} tone="primary" />
      <Text bold size="label" tone="primary">
        {label}
      </Text>
    </Pressable>
  );
}
