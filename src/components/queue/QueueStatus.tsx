import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useJobs } from '@/hooks/use-queue';

import { Glass } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  /** Not over the scene. */
  solid?: boolean;
  /** Only the number, where words would cover the picture. */
  terse?: boolean;
  className: string;
}

/** Says that something waits, and leads to the list of it. */
export function QueueStatus({ solid, terse, className }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useJobs();
  if (jobs.length === 0) return null;
  const held = jobs.filter(job => job.problem).length;
  const label = held
    ? t('queue.heldCount', { count: held })
    : t('queue.count', { count: jobs.length });
  return (
    <View pointerEvents="box-none" className={className}>
      <Glass solid={solid} className="max-w-full">
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => navigation.navigate('Waiting')}
          className="min-h-12 flex-row items-center gap-2 rounded-float py-1 pl-4 pr-3 hover:bg-pressed active:bg-pressed"
        >
          <Icon of={held ? CircleAlert : CloudUpload} tone={held ? 'danger' : 'primary'} />
          <Text size="label" aria-live={held ? 'polite' : 'off'}>
            {terse ? held || jobs.length : label}
          </Text>
          <Icon of={ChevronRight} tone="subtle" />
        </Pressable>
      </Glass>
    </View>
  );
}
