import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePage } from '@/components/ui/states';

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  return <MessagePage icon={Mic} title={t('tabs.Record')} text={t('absent.record')} />;
}
