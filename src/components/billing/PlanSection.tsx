import { QUOTA_BYTES } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import Gem from 'lucide-react-native/icons/gem';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-user';
import { restorePurchase } from '@/lib/api/plans';
import { formatBytes } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Meter } from '../ui/meter';
import { Notice, ProblemNotice } from '../ui/notice';
import { InfoRow, RowGroup } from '../ui/rows';
import { UpgradeDialog } from './UpgradeDialog';

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const { plan, storageUsedBytes } = useUser();
  const locale = useLocale();
  const [isOffering, setIsOffering] = useState(false);
  const handleClose = (): void => setIsOffering(false);
  const restoring = useMutation({ mutationFn: restorePurchase });
  const total = formatBytes(QUOTA_BYTES[plan], locale);
  const usage = t('settings.used', { used: formatBytes(storageUsedBytes, locale), total });
  return (
    <>
      <RowGroup title={t('plan.title')}>
        <InfoRow icon={HardDrive} label={t('settings.storage')} detail={usage}>
          <Meter label={t('settings.storage')} share={storageUsedBytes / QUOTA_BYTES[plan]} />
        </InfoRow>
        <InfoRow icon={Gem} label={t(`plan.${plan}`)} detail={t('plan.holds', { size: total })}>
          {plan === 'free' && (
            <View className="gap-2">
              <Button kind="soft" label={t('plan.upgrade')} onPress={() => setIsOffering(true)} />
              <Button
                kind="plain"
                label={t('settings.restore')}
                busy={restoring.isPending}
                onPress={restoring.mutate}
              />
              {restoring.data === 'free' && <Notice text={t('settings.nothingToRestore')} />}
              <ProblemNotice error={restoring.error} />
            </View>
          )}
        </InfoRow>
      </RowGroup>
      {restoring.data === 'keeper' && <Notice text={t('plan.upgraded', { size: total })} />}
      {isOffering && <UpgradeDialog onUpgraded={handleClose} onClose={handleClose} />}
    </>
  );
}
