import type { FoundMemory } from '@palace/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';
import { useMemoryText } from '@/hooks/use-memory-text';
import { useSite } from '@/hooks/use-site';

import { Photo } from '../memory/Photo';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function FoundCard({
  memory,
  onPress,
}: {
  memory: FoundMemory;
  onPress: () => void;
}): ReactElement {
  const { title, date } = useMemoryText()(memory);
  const isCramped = useIsCramped();
  const details = [date, useSite(memory.roomId).site?.room?.title].filter(Boolean);
  return (
    <Pressable
      role="button"
      aria-label={[title, ...details, memory.excerpt].filter(Boolean).join(', ')}
      onPress={onPress}
      className="gap-2 rounded-card border border-border bg-card p-2 hover:bg-accent active:bg-accent"
    >
      <View className={isCramped ? 'gap-2' : 'flex-row items-center gap-3'}>
        <Photo
          memoryId={memory.id}
          version={memory.pictureVersion}
          size="wall"
          className="h-24 w-24 rounded-button bg-accent"
        />
        <View className="shrink grow">
          <Text bold size="lead" numberOfLines={3}>
            {title}
          </Text>
          <Text tone="subtle">{details.join(' · ')}</Text>
        </View>
        {!isCramped && <Icon of={ChevronRight} tone="subtle" />}
      </View>
      {!!memory.excerpt && <Text className="px-2 pb-1">{memory.excerpt}</Text>}
    </Pressable>
  );
}
