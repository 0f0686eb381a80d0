import type { Room } from '@palace/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAudience } from '@/hooks/use-audience';
import { useIsCramped } from '@/hooks/use-layout';
import { leaveRoom } from '@/lib/sharing/invitations';

import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { toast } from './Toasts';

interface StripProps {
  icon: LucideIcon;
  text: string;
  children: ReactNode;
}

function Strip({ icon, text, children }: StripProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end border-t border-border py-0.5 pl-4 pr-1">
      <View className="grow basis-[8rem] flex-row items-center gap-2">
        {!useIsCramped() && <Icon of={icon} tone="subtle" size={20} />}
        <Text size="label" tone="subtle" className="py-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

function LeaveQuestion({ room, onClose }: { room: Room; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const leaving = useMutation({
    mutationFn: () => leaveRoom(room.id),
    onSuccess: () => toast(t('visiting.left', { room: room.title })),
  });
  return (
    <Confirm
      question={t('visiting.leaveQuestion', { room: room.title })}
      consequence={t('visiting.leaveConsequence')}
      confirmLabel={t('visiting.leaveConfirm')}
      keepLabel={t('visiting.stay')}
      busy={leaving.isPending}
      error={leaving.error}
      onConfirm={leaving.mutate}
      onKeep={onClose}
    />
  );
}

/** Under a room's tile: for its owner who may come in, and for a visitor what they may do. */
export function RoomSharing({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useAudience().few(room.visitors);
  const [isLeaving, setIsLeaving] = useState(false);

  if (room.role === 'owner')
    return (
      <Strip icon={names ? Users : Lock} text={names || t('access.private')}>
        <Button
          kind="plain"
          label={t('access.title')}
          name={t('access.of', { room: room.title })}
          onPress={() => navigation.navigate('RoomAccess', { roomId: room.id })}
        />
      </Strip>
    );
  return (
    <Strip icon={room.role === 'viewer' ? Eye : ImagePlus} text={t(`role.${room.role}`)}>
      <Button
        kind="plain"
        label={t('visiting.leave')}
        name={t('visiting.leaveRoom', { room: room.title })}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && <LeaveQuestion room={room} onClose={() => setIsLeaving(false)} />}
    </Strip>
  );
}
