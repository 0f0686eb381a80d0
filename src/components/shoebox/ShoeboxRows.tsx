import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQueue } from '@/hooks/use-queue';
import { useShoebox } from '@/hooks/use-shoebox';
import { shoeboxesQuery, type ShoeboxRecord } from '@/lib/shoebox/records';

import { Row, RowGroup } from '../ui/rows';

function ShoeboxRow({ record }: { record: ShoeboxRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hung, held, total, isOver } = useShoebox(record);
  const missed = held.length + record.skipped.filter(({ reason }) => reason === 'stopped').length;
  const nextStep = missed ? t('shoebox.held', { count: missed }) : t('shoebox.finishOff');
  return (
    <Row
      icon={Images}
      label={isOver ? t('shoebox.done', { count: hung.length }) : t('shoebox.hanging')}
      detail={isOver ? nextStep : t('shoebox.hungOf', { hung: hung.length, total })}
      onPress={() => navigation.navigate('Shoebox', { roomId: record.roomId, batchId: record.id })}
    />
  );
}

/** The way back to each shoebox that has not been finished. */
export function ShoeboxRows({ className }: { className?: string }): ReactElement | null {
  const enabled = useQueue(queue => queue.isLoaded);
  const { data: records } = useQuery({ ...shoeboxesQuery, enabled });
  if (!records?.length) return null;
  return (
    <View className={className}>
      <RowGroup>
        {records.map(record => (
          <ShoeboxRow key={record.id} record={record} />
        ))}
      </RowGroup>
    </View>
  );
}
