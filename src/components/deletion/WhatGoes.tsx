import type { DeletionOutlook } from '@palace/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InfoRow, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Section } from '../ui/section';
import { useJobs } from '@/hooks/use-queue';
import { useUnsentAnswers } from '@/hooks/use-unsent';

const COUNTED = ['memories', 'people', 'interviews', 'visitors'] as const;

interface Props {
  outlook: DeletionOutlook;
  leaveToFamily: boolean;
  onLeaveToFamily: (leave: boolean) => void;
}

export function WhatGoes({ outlook, leaveToFamily, onLeaveToFamily }: Props): ReactElement {
  const { t } = useTranslation();
  const { palaces, contributedMemories } = outlook;
  const jobs = useJobs();
  const hasWaiting = useUnsentAnswers().length > 0 || jobs.length > 0;
  return (
    <Section title={t('deletion.whatGoes')}>
      <RowGroup>
        {palaces.map(palace => (
          <InfoRow
            key={palace.id}
            icon={Landmark}
            label={t('deletion.palace', { name: palace.name })}
            detail={[
              t('deletion.everyRoom'),
              ...COUNTED.filter(kind => palace[kind] > 0).map(
                kind => `• ${t(`deletion.${kind}`, { count: palace[kind] })}`,
              ),
            ].join('\n')}
          />
        ))}
        {hasWaiting && (
          <InfoRow
            icon={CloudUpload}
            label={t('deletion.waiting')}
            detail={t('deletion.waitingHint')}
          />
        )}
        <InfoRow
          icon={UserRound}
          label={t('settings.account')}
          detail={t('deletion.accountHint')}
        />
        {contributedMemories > 0 && (
          <View>
            <InfoRow
              icon={Images}
              label={t('deletion.contributed', { count: contributedMemories })}
              detail={t('deletion.unlessLeft')}
            />
            <SwitchRow
              label={t('deletion.leave')}
              detail={t('deletion.leaveHint')}
              on={leaveToFamily}
              onChange={onLeaveToFamily}
            />
          </View>
        )}
      </RowGroup>
    </Section>
  );
}
