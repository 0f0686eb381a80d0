import { QUOTA_BYTES } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-user';
import { billingTermsQuery, upgradeToKeeper } from '@/lib/api/plans';
import { billing } from '@/lib/billing/billing';
import { formatBytes } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ProblemNotice } from '../ui/notice';
import { InfoRow, RowGroup } from '../ui/rows';
import { Text } from '../ui/text';

interface Props {
  onUpgraded: () => void;
  onClose: () => void;
}

export function UpgradeDialog({ onUpgraded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const size = formatBytes(QUOTA_BYTES.keeper, useLocale());
  const terms = useQuery(billingTermsQuery);
  const upgrading = useMutation({ mutationFn: upgradeToKeeper, onSuccess: onUpgraded });
  const isForSale = terms.data?.stores.includes(billing.store);

  const action = isForSale ? (
    <Button label={t('plan.confirm')} busy={upgrading.isPending} onPress={upgrading.mutate} />
  ) : (
    !terms.data && (
      <Button
        kind="soft"
        label={t(terms.error ? 'common.retry' : 'common.loading')}
        busy={terms.isFetching}
        onPress={terms.refetch}
      />
    )
  );
  return (
    <Dialog title={t('plan.upgrade')} onClose={onClose} footer={action}>
      <RowGroup>
        <InfoRow icon={Gem} label={t('plan.keeper')} detail={t('plan.holds', { size })} />
      </RowGroup>
      {terms.data && <Text>{isForSale ? t('plan.local') : t('plan.operator', { email })}</Text>}
      <ProblemNotice error={upgrading.error ?? terms.error} />
    </Dialog>
  );
}
