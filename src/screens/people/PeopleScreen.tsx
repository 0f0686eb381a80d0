import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePage } from '@/components/ui/states';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  return <MessagePage icon={Users} title={t('tabs.People')} text={t('absent.people')} />;
}
