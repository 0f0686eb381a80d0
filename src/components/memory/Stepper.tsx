import type { Memory } from '@palace/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCramped } from '@/hooks/use-layout';

import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface Props {
  memories: Memory[];
  memoryId: string;
  onStep: (to: Memory) => void;
}

/** Goes round the memories of one room or corridor. */
export function Stepper({ memories, memoryId, onStep }: Props): ReactElement | null {
  const { t } = useTranslation();
  const iconOnly = useIsCramped();
  const index = memories.findIndex(({ id }) => id === memoryId);
  const total = memories.length;
  if (index < 0 || total < 2) return null;
  const stepBy = (places: number) => () => onStep(memories[(index + places + total) % total]);
  return (
    <View className="flex-row items-center justify-between border-t border-border p-2">
      <Button
        kind="plain"
        icon={ArrowLeft}
        iconOnly={iconOnly}
        label={t('walk.previous')}
        onPress={stepBy(-1)}
      />
      <Text aria-live="polite" tone="subtle" className="text-center">
        {t('memory.position', { place: index + 1, total })}
      </Text>
      <Button
        kind="plain"
        icon={ArrowRight}
        iconOnly={iconOnly}
        label={t('walk.next')}
        onPress={stepBy(1)}
        className="flex-row-reverse"
      />
    </View>
  );
}
