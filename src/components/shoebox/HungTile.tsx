import type { Memory } from '@palace/domain';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useMemoryText } from '@/hooks/use-memory-text';
import { spaceKeyProps } from '@/platform/page';

import { Tick } from '../ui/tick';
import { Photo } from '../memory/Photo';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  memory: Memory;
  isChosen: boolean;
  onToggle: () => void;
}

export function HungTile({ memory, isChosen, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, date } = useMemoryText()(memory);
  const caption = date || t('shoebox.noDate');
  const names = memory.people.map(({ name }) => name).join(', ');
  return (
    <Pressable
      role="checkbox"
      aria-label={[title, caption, names].filter(Boolean).join(', ')}
      aria-checked={isChosen}
      onPress={onToggle}
      {...spaceKeyProps(onToggle)}
      className="gap-1 rounded-button active:opacity-70"
    >
      <View className="aspect-square">
        <Photo
          memoryId={memory.id}
          version={memory.pictureVersion}
          size="wall"
          className="flex-1 rounded-button bg-accent"
        />
        {isChosen && <View className="absolute inset-0 rounded-button border-4 border-primary" />}
        <View className="absolute right-1.5 top-1.5">
          <Tick square on={isChosen} />
        </View>
        {memory.mediaType === 'video' && (
          <View className="absolute bottom-2 left-2 rounded-full bg-card p-1.5">
            <Icon of={Play} size={18} />
          </View>
        )}
      </View>
      <Text size="label" tone={date ? 'foreground' : 'subtle'}>
        {caption}
      </Text>
      {!!names && (
        <Text size="label" tone="subtle" numberOfLines={1}>
          {names}
        </Text>
      )}
    </Pressable>
  );
}
