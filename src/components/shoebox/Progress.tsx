import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { useQueue } from '@/hooks/use-queue';
import type { ShoeboxState } from '@/hooks/use-shoebox';
import { pictureQuery } from '@/lib/api/pictures';
import { bytesOf } from '@/lib/queue/store';
import { stopShoebox } from '@/lib/shoebox/hanging';
import { minutesLeft, type Reading, withReading } from '@/lib/shoebox/pace';
import type { ShoeboxRecord } from '@/lib/shoebox/records';
import { formatBytes, formatShare } from '@/lib/text/format';

import { Photo } from '../memory/Photo';
import { Button } from '../ui/button';
import { Confirm } from '../ui/confirm';
import { Meter } from '../ui/meter';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { HeldFiles, SkippedFiles } from './FileReport';
import { PRINTS_IN_FAN } from './PrintFan';
import { ShoeboxCard } from './ShoeboxCard';

const LOOK_EVERY_MS = 2000;
const FIRST_VERSION = 1;
const HOURS_FROM_MINUTES = 100;

interface Props {
  record: ShoeboxRecord;
  shoebox: ShoeboxState;
  onBack: () => void;
}

export function Progress({ record, shoebox, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const client = useQueryClient();
  const isStalled = useQueue(queue => queue.isStalled);
  const [isAsking, setIsAsking] = useState(false);
  const stopping = useMutation({ mutationFn: () => stopShoebox(record.id) });
  const { hung, held, total, count, sentBytes, isHandingOver } = shoebox;
  const bytes = held.reduce(
    (left, job) => left - bytesOf(job),
    isHandingOver ? record.bytes : shoebox.bytes,
  );
  const share = sentBytes / (bytes || 1);

  // By the clock and not by the file, so that neither the pictures nor the time left flicker.
  const [readings, setReadings] = useState<Reading[]>([]);
  const [latest, setLatest] = useState(hung.slice(-PRINTS_IN_FAN));
  const look = useEffectEvent(() => {
    setReadings(withReading(readings, { at: Date.now(), bytesLeft: bytes - sentBytes }));
    const newest = hung.slice(-PRINTS_IN_FAN);
    const pictures = newest.map(({ id }) =>
      client.prefetchQuery(pictureQuery(id, 'wall', FIRST_VERSION)),
    );
    void Promise.all(pictures).then(() => setLatest(newest));
  });
  useEffect(() => {
    const timer = setInterval(() => look(), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  function timeLeft(): string {
    const minutes = minutesLeft(readings);
    if (isStalled) return t('shoebox.paused');
    if (minutes === null) return t('shoebox.timing');
    return minutes < HOURS_FROM_MINUTES
      ? t('shoebox.minutes', { count: minutes })
      : t('shoebox.hours', { hours: Math.round(minutes / 60) });
  }

  return (
    <Page
      title={t('shoebox.hanging')}
      onBack={onBack}
      footer={<Button kind="soft" label={t('common.stop')} onPress={() => setIsAsking(true)} />}
    >
      <ShoeboxCard
        title={t('shoebox.hungOf', { hung: hung.length, total })}
        detail={timeLeft()}
        pictures={latest.map(({ id }) => (
          <Photo
            key={id}
            memoryId={id}
            version={FIRST_VERSION}
            size="wall"
            className="absolute h-full w-full"
          />
        ))}
      >
        <Meter label={t('shoebox.hanging')} share={share} />
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text tone="subtle">
            {t('shoebox.bytesOf', {
              sent: formatBytes(sentBytes, locale),
              total: formatBytes(bytes, locale),
            })}
          </Text>
          <Text tone="subtle">{formatShare(share, locale)}</Text>
        </View>
      </ShoeboxCard>
      <View className="gap-2">
        <Notice text={t(isHandingOver ? 'shoebox.stayOpen' : 'shoebox.mayLeave')} />
        {isHandingOver && (
          <Text tone="subtle" className="px-1">
            {t('shoebox.stored', { stored: count, total })}
          </Text>
        )}
      </View>
      <HeldFiles held={held} />
      <SkippedFiles skipped={record.skipped} />
      {isAsking && (
        <Confirm
          question={t('shoebox.stopQuestion')}
          consequence={t('shoebox.stopConsequence')}
          confirmLabel={t('shoebox.stopConfirm')}
          keepLabel={t('shoebox.keepGoing')}
          busy={stopping.isPending}
          error={stopping.error}
          onConfirm={stopping.mutate}
          onKeep={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}
