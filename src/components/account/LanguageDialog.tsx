import { type Locale, LOCALES } from '@palace/domain';
import { LANGUAGE_NAMES } from '@palace/locales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';

import { Dialog } from '../ui/dialog';
import { ProblemNotice } from '../ui/notice';
import { Row, RowGroup } from '../ui/rows';

interface Props {
  onChoose: (locale: Locale) => void;
  onClose: () => void;
  error?: unknown;
}

export function LanguageDialog({ onChoose, onClose, error }: Props): ReactElement {
  const { t } = useTranslation();
  const current = useLocale();
  return (
    <Dialog title={t('settings.language')} onClose={onClose}>
      <RowGroup>
        {LOCALES.map(locale => (
          <Row
            key={locale}
            label={LANGUAGE_NAMES[locale]}
            current={locale === current}
            onPress={() => onChoose(locale)}
          />
        ))}
      </RowGroup>
      <ProblemNotice error={error} />
    </Dialog>
  );
}
