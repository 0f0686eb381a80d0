import type { ExportJob } from '@palace/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { reachOf } from '@/lib/sharing/link-reach';
import { formatBytes, formatDay } from '@/lib/text/format';

import { ShareLink } from '../sharing/ShareLink';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Heading, Text } from '../ui/text';
import { ExportDownload } from './ExportDownload';

export function ReadyExport({ job, email }: { job: ExportJob; email: string }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { id, link, bytes, memoryCount, damagedCount, expiresAt } = job;
  const date = formatDay(expiresAt, locale);
  const reach = reachOf(link);
  return (
    <>
      <View className="gap-3">
        <View aria-live="polite" className="gap-1">
          <Heading level={2}>{t('export.ready')}</Heading>
          <Text>{t('export.holds', { count: memoryCount, size: formatBytes(bytes, locale) })}</Text>
        </View>
        {damagedCount > 0 && (
          <Notice alarming text={t('export.damaged', { count: damagedCount })} />
        )}
        <ExportDownload id={id} />
      </View>
      <Section title={t('export.elsewhere')} intro={t('export.onlyYou', { date, email })}>
        <ShareLink kind="soft" link={link} message={t('export.message')} />
        {reach && <Text tone="subtle">{t(`access.reach.${reach}`)}</Text>}
      </Section>
    </>
  );
}
