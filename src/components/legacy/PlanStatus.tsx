import { DISPUTE_DAYS, type LegacyPlan } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHandoverText } from '@/hooks/use-legacy-text';
import { sayStillHere } from '@/lib/legacy/plans';

import { Button } from '../ui/button';
import { Notice, ProblemNotice } from '../ui/notice';
import { InfoRow, RowGroup } from '../ui/rows';

function Handover({ plan }: { plan: LegacyPlan }): ReactElement {
  const { t } = useTranslation();
  const describe = useHandoverText();
  const objecting = useMutation({ mutationFn: sayStillHere });
  return (
    <>
      <RowGroup>
        <InfoRow icon={Hourglass} label={t('legacy.status.confirmed')} detail={describe(plan)}>
          <Button
            label={t('stillHere.yes')}
            busy={objecting.isPending}
            onPress={objecting.mutate}
          />
        </InfoRow>
      </RowGroup>
      <ProblemNotice error={objecting.error} />
    </>
  );
}

export function PlanStatus({ plan }: { plan?: LegacyPlan }): ReactElement {
  const { t } = useTranslation();
  if (plan?.status === 'confirmed') return <Handover plan={plan} />;
  const status = !plan || plan.status === 'transferred' ? 'none' : plan.status;
  const blanks = { verifier: plan?.verifierEmail, heir: plan?.heirEmails[0], days: DISPUTE_DAYS };
  return (
    <>
      <RowGroup>
        <InfoRow
          icon={status === 'active' ? ShieldCheck : ScrollText}
          label={t(`legacy.status.${status}`)}
          detail={t(`legacy.meaning.${status}`, blanks)}
        />
      </RowGroup>
      {plan?.delivery === 'terminal' && status !== 'cancelled' && (
        <Notice alarming text={t('legacy.noMail')} />
      )}
    </>
  );
}
