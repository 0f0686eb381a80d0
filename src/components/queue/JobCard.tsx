import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useJobText } from '@/hooks/use-job-text';
import { useLocale } from '@/hooks/use-language';
import { useIsCramped } from '@/hooks/use-layout';
import { useMemoryText } from '@/hooks/use-memory-text';
import { useSite } from '@/hooks/use-site';
import { discardJob } from '@/lib/queue/actions';
import { shownAs } from '@/lib/queue/overlay';
import { bytesOf } from '@/lib/queue/store';
import type { Job } from '@/lib/queue/types';
import { formatBytes } from '@/lib/text/format';

import { Photo } from '../memory/Photo';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { DiscardDialog } from './DiscardDialog';
import { HeldChoices } from './HeldChoices';
import { JobStatus } from './JobStatus';

export const JobCard = memo(function Card({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const memory = shownAs(job);
  const { title } = useMemoryText()({ ...memory, title: memory.title || job.file?.name || '' });
  const room = useSite(memory.roomId).site?.room;
  const status = useJobText(job.id);
  const isCramped = useIsCramped();
  const bytes = bytesOf(job);
  const facts = [room?.title, bytes > 0 && formatBytes(bytes, locale)].filter(Boolean);
  const isDeletion = job.kind === 'delete';

  return (
    <View className="gap-3 rounded-card border border-border bg-card p-3">
      <Pressable
        role="button"
        aria-label={[title, ...facts, status?.text].filter(Boolean).join(', ')}
        disabled={isDeletion}
        onPress={() => navigation.navigate('Memory', { memoryId: job.id })}
        className={clsx(
          'gap-3 rounded-field hover:bg-accent active:bg-accent',
          !isCramped && 'flex-row items-center',
        )}
      >
        <View className="h-24 w-24 items-center justify-center overflow-hidden rounded-field bg-accent">
          <Icon of={memory.mediaType === 'video' ? Film : ImageIcon} tone="primary" size={32} />
          {!isDeletion && (
            <Photo
              memoryId={job.id}
              version={memory.pictureVersion}
              size="wall"
              className="absolute inset-0"
            />
          )}
        </View>
        <View className="shrink grow">
          <Text bold size="lead" numberOfLines={3}>
            {title}
          </Text>
          <Text tone="subtle">{facts.join(' · ')}</Text>
          <JobStatus memoryId={job.id} />
        </View>
      </Pressable>
      {job.problem && <HeldChoices job={job} />}
      {/* A deletion of what may never have arrived leaves nothing to keep. */}
      {!(isDeletion && job.base.version === 0) && (
        <Button
          kind="plain"
          icon={isDeletion ? undefined : Trash}
          label={t(isDeletion ? 'common.keep' : 'queue.discard')}
          onPress={() => (isDeletion ? discardJob(job.id) : setIsConfirming(true))}
          className="-my-1 self-end"
        />
      )}
      {isConfirming && (
        <DiscardDialog job={job} title={title} onKeep={() => setIsConfirming(false)} />
      )}
    </View>
  );
});
