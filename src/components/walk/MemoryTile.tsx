import type { Memory } from '@palace/domain';
import { clsx } from 'clsx';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useJobText } from '@/hooks/use-job-text';
import { useIsCramped, useIsWide } from '@/hooks/use-layout';
import { useMemoryText } from '@/hooks/use-memory-text';
import { spaceKeyProps } from '@/platform/page';

import { Tick } from '../ui/tick';
import { Photo } from '../memory/Photo';
import { JobStatus } from '../queue/JobStatus';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  memory: Memory;
  /** With this, it is a checkbox. */
  chosen?: boolean;
  onPress: () => void;
}

export function MemoryTile({ memory, chosen, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isStacked = useIsCramped() || isWide;
  const { title, date } = useMemoryText()(memory);
  // A frame is the usual form, so only the others are named.
  const form = memory.displayForm !== 'frame' && t(`displayForm.${memory.displayForm}`);
  const details = [date, form].filter(Boolean);
  const status = useJobText(memory.id);
  const isChoosable = chosen !== undefined;
  return (
    <Pressable
      role={isChoosable ? 'checkbox' : 'button'}
      aria-label={[title, ...details, ...(status ? [status.text] : [])].join(', ')}
      aria-checked={chosen}
      onPress={onPress}
      {...(isChoosable && spaceKeyProps(onPress))}
      className={clsx(
        'grow gap-3 rounded-card border p-2 hover:bg-accent active:bg-accent',
        chosen ? 'border-primary bg-accent' : 'border-border bg-card',
        !isStacked && 'flex-row items-center',
      )}
    >
      <View
        className={clsx(
          'items-center justify-center rounded-field',
          isStacked ? 'aspect-[4/3]' : 'h-28 w-28',
          status && 'bg-accent',
        )}
      >
        {status && <Icon of={ImageIcon} tone="primary" size={32} />}
        <Photo
          whole
          memoryId={memory.id}
          version={memory.pictureVersion}
          size="wall"
          className="absolute inset-0 rounded-field"
        />
      </View>
      <View className={isStacked ? 'px-2 pb-2' : 'flex-1'}>
        <Text bold size="lead" numberOfLines={3}>
          {title}
        </Text>
        <Text tone="subtle">{details.join(' · ')}</Text>
        <JobStatus memoryId={memory.id} />
      </View>
      {isChoosable && (
        <View className={isStacked ? 'absolute right-4 top-4' : 'pr-2'}>
          <Tick square on={chosen} />
        </View>
      )}
    </Pressable>
  );
}
