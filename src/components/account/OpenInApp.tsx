import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { phoneAppQuery } from '@/lib/api/servers';
import { APP_SCHEME, HOME_PATH } from '@/lib/links';
import { openWithScheme } from '@/platform/links';
import { useLink } from '@/stores/link';

import { Button } from '../ui/button';

/** A phone hands the app only its built-in server's links. Those of any other open the browser. */
export function OpenInApp(): ReactElement | null {
  const { t } = useTranslation();
  const { data: hasApp } = useQuery(phoneAppQuery);
  const path = useLink(link => link.path ?? HOME_PATH);
  if (!hasApp) return null;
  return (
    <Button
      kind="plain"
      label={t('links.openInApp')}
      onPress={() => openWithScheme(APP_SCHEME, path)}
    />
  );
}
