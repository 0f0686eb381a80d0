import type { Room } from '@palace/domain';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAudience } from '@/hooks/use-audience';
import { useIsCramped } from '@/hooks/use-layout';
import { useSite } from '@/hooks/use-site';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Says who will see a memory in this room. A room that only its owner sees shows nothing. */
export function Audience({ room }: { room: Pick<Room, 'id'> }): ReactElement | null {
  const { site } = useSite(room.id);
  const { sentence } = useAudience();
  const isCramped = useIsCramped();
  const text = site?.room && sentence(site);
  if (!text) return null;
  return (
    <View className="flex-row gap-3 px-3">
      {!isCramped && <Icon of={Eye} tone="primary" />}
      <Text aria-live="polite">{text}</Text>
    </View>
  );
}
