import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MessagePage } from '@/components/ui/states';
import { useFarewell } from '@/stores/farewell';

const handleClose = (): void => useFarewell.setState({ isShown: false });

export function FarewellScreen(): ReactElement {
  const { t } = useTranslation();
  // It also ends when someone signs in by a link or in another tab.
  useEffect(() => handleClose, []);
  return (
    <MessagePage icon={DoorClosed} title={t('deletion.doneTitle')} text={t('deletion.doneText')}>
      <Button kind="soft" label={t('common.close')} onPress={handleClose} />
    </MessagePage>
  );
}
