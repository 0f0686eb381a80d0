import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openSettings } from '@/platform/microphone';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function MicrophoneDenied(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice text={t(openSettings ? 'voice.deniedOnPhone' : 'voice.deniedInBrowser')}>
      {openSettings && <Button label={t('form.openSettings')} onPress={openSettings} />}
    </Notice>
  );
}
