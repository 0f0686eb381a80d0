import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { formatBytes } from '@/lib/text/format';

import { Meter } from '../ui/meter';
import { Text } from '../ui/text';

export function UploadProgress({
  sentBytes,
  bytes,
}: {
  sentBytes: number;
  bytes: number;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const stage =
    sentBytes < bytes
      ? t('form.sending', {
          sent: formatBytes(sentBytes, locale),
          total: formatBytes(bytes, locale),
        })
      : t('form.hanging');
  return (
    <View className="gap-2">
      <Text>{stage}</Text>
      <Meter label={stage} share={sentBytes / Math.max(bytes, 1)} />
    </View>
  );
}
