import { QUOTA_BYTES } from '@palace/domain';
import Gem from 'lucide-react-native/icons/gem';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-user';
import { formatBytes } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Meter } from '../ui/meter';
import { InfoRow, RowGroup } from '../ui/rows';
import { UpgradeDialog } from './UpgradeDialog';

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const { plan, storageUsedBytes } = useUser();
  const locale = useLocale();
  const [isOffering, setIsOffering] = useState(false);
  const handleClose = (): void => setIsOffering(false);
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
            <Button kind="soft" label={t('plan.upgrade')} onPress={() => setIsOffering(true)} />
          )}
        </InfoRow>
      </RowGroup>
      {isOffering && <UpgradeDialog onUpgraded={handleClose} onClose={handleClose} />}
    </>
  );
}
