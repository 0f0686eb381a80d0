import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useJobText } from '@/hooks/use-job-text';
import { useJob } from '@/hooks/use-queue';

import { Icon } from '../ui/icon';
import { Meter } from '../ui/meter';
import { Text } from '../ui/text';

/** Nothing for a memory that does not wait. */
export function JobStatus({ memoryId }: { memoryId: string }): ReactElement | null {
  const status = useJobText(memoryId);
  const isHeld = !!useJob(memoryId)?.problem;
  if (!status) return null;
  const tone = isHeld ? 'danger' : 'primary';
  return (
    <View className="gap-1 pt-1">
      <View className="flex-row items-center gap-2">
        <Icon of={isHeld ? CircleAlert : CloudUpload} tone={tone} />
        <Text bold tone={tone}>
          {status.text}
        </Text>
      </View>
      {status.share !== undefined && <Meter label={status.text} share={status.share} />}
    </View>
  );
}
