import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';

import { Button } from '../ui/button';
import { LeaveQuestion } from '../ui/leave-question';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Text } from '../ui/text';

/** Where one is among the memories that are being gone through. */
export interface Series {
  place: number;
  total: number;
}

interface Props {
  title: string;
  notice?: string;
  photo: ReactNode;
  series?: Series;
  /** Problems, which stay in view beside Save. */
  status: ReactNode;
  isChanged: boolean;
  isSaving: boolean;
  isSaved: boolean;
  onSave: () => void;
  /** Called once it is saved and may be left without a question, or is skipped. */
  onDone: () => void;
  /** It was saved or given up, so nothing of it needs keeping. */
  onSettled: () => void;
  children: ReactNode;
}

/** The page on which a memory is written. Leaving it with changes asks first. */
export function DraftPage({
  title,
  notice,
  photo,
  series,
  status,
  isChanged,
  isSaving,
  isSaved,
  onSave,
  onDone,
  onSettled,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();

  const handleSaved = useEffectEvent(() => {
    onSettled();
    onDone();
  });
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  const footer = (
    <View className={isWide ? 'flex-row items-center gap-10' : undefined}>
      <View className={isWide ? 'flex-1' : undefined}>
        {status && <View className={isWide ? undefined : 'pb-3'}>{status}</View>}
      </View>
      <View className="flex-row flex-wrap gap-3">
        {/* What was written stays as a draft. */}
        {series && <Button kind="soft" label={t('common.skip')} onPress={onDone} />}
        <Button
          label={t(series && series.place < series.total ? 'queue.saveAndNext' : 'common.save')}
          busy={isSaving || isSaved}
          onPress={onSave}
          className={isWide ? 'min-w-60' : 'grow'}
        />
      </View>
    </View>
  );
  return (
    <Page wide={isWide} title={title} onBack={navigation.goBack} footer={footer}>
      {series && (
        <Text bold size="lead" tone="primary" aria-live="polite" className="-mt-4">
          {t('memory.position', { place: series.place, total: series.total })}
        </Text>
      )}
      {!!notice && <Notice text={notice} />}
      {/* What is changed during a save would not be in it. */}
      <View
        pointerEvents={isSaving ? 'none' : 'auto'}
        className={isWide ? 'flex-row items-start gap-10' : 'gap-6'}
      >
        <View className={isWide ? 'flex-[2] gap-4' : 'gap-4'}>{photo}</View>
        <View className={isWide ? 'flex-[3] gap-6' : 'gap-6'}>{children}</View>
      </View>
      <LeaveQuestion isAtRisk={isChanged && !isSaved} onLeave={onSettled} />
    </Page>
  );
}
