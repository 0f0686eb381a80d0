import { DISPUTE_DAYS, type LegacyPlan, type Verification } from '@palace/domain';
import { useTranslation } from 'react-i18next';

import { formatDay } from '@/lib/text/format';

import { useLocale } from './use-language';

/** Says how far a confirmed handover has come, in words that suit the owner and the verifier alike. */
export function useHandoverText(): (plan: LegacyPlan | Verification) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return ({ delivery, disputeEndsAt }) => {
    const days = DISPUTE_DAYS;
    if (delivery !== 'mail') return t('legacy.progress.printed', { days });
    if (!disputeEndsAt) return t('legacy.progress.unsent', { days });
    const date = formatDay(disputeEndsAt, locale);
    return t('legacy.progress.counting', { date });
  };
}
