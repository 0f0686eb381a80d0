import type { Palace } from '@palace/domain';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWingTexts } from '@/hooks/use-language';
import { useIsWide } from '@/hooks/use-layout';
import { useJobs } from '@/hooks/use-queue';
import { useToday } from '@/hooks/use-today';
import { dailyPrompt } from '@/lib/palace/daily-prompt';
import { memoryCountOf } from '@/lib/palace/sites';
import { usePreferences } from '@/stores/preferences';

import { Button } from '../ui/button';
import { Heading, Text } from '../ui/text';
import { Tinted } from '../ui/tinted';

interface Props {
  palaces: Palace[];
  onHang: (roomId: string, idea: string) => void;
}

/** Invites the first photo of an empty palace, and after that one a day. */
export function DailyCard({ palaces, onHang }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isWanted = usePreferences(preferences => preferences.showsDailyCard);
  const today = dailyPrompt(palaces, useWingTexts(), useToday(), useJobs());
  const isEmpty = palaces.every(palace => palace.wings.every(wing => memoryCountOf(wing) === 0));
  if (!today || (!isEmpty && (!isWanted || today.isDone))) return null;

  return (
    <Tinted theme={today.wing.theme} className="mt-6">
      <View
        className={`gap-4 rounded-card bg-accent p-5 ${
          isWide ? 'flex-row items-center justify-between' : ''
        }`}
      >
        <View className="shrink gap-1">
          <Heading level={2}>{t(isEmpty ? 'overview.empty' : 'overview.daily')}</Heading>
          <Text size="lead">{t('common.idea', { idea: today.prompt })}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-center gap-1">
          <Button
            icon={ImagePlus}
            label={t('common.hangPhoto')}
            onPress={() => onHang(today.roomId, today.prompt)}
            className="grow"
          />
          {!isEmpty && (
            <Button
              kind="plain"
              label={t('overview.dailyOff')}
              onPress={() => usePreferences.setState({ showsDailyCard: false })}
            />
          )}
        </View>
      </View>
    </Tinted>
  );
}
