import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { certificateUrlAt } from '@/lib/links';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** To the app, a certificate that the device does not trust looks like no connection at all. */
export function CertificateHelp({ address }: { address: string }): ReactElement | null {
  const { t } = useTranslation();
  const url = certificateUrlAt(address);
  if (!url) return null;
  return (
    <Notice text={t('links.certificateText')}>
      <Button label={t('links.certificate')} onPress={() => Linking.openURL(url)} />
    </Notice>
  );
}
