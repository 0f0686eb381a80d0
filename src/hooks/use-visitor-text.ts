import type { Access } from '@palace/domain';
import { useTranslation } from 'react-i18next';

import { formatDay } from '@/lib/text/format';

import { useLocale } from './use-language';

interface VisitorText {
  name: string;
  /** Only where it is not the name. */
  address: string | null;
  state: string;
}

export function useVisitorText(): (access: Access) => VisitorText {
  const { t } = useTranslation();
  const locale = useLocale();
  return ({ displayName, email, status, isExpired, expiresAt }) => {
    const date = formatDay(expiresAt, locale);
    const unanswered = isExpired ? t('access.state.expired') : t('access.state.pending', { date });
    return {
      name: displayName || email || t('access.qr'),
      address: displayName ? email : null,
      state: status === 'accepted' ? t('access.state.accepted') : unanswered,
    };
  };
}
