import { EXPORT_VALID_DAYS, type ExportJob, type Locale } from '@palace/domain';

import { composeMail, type Mail } from './compose';
import { EXPORT_TEXT } from './export-text';

export { type ArchiveText, archiveText } from './archive-text';

export function exportMail(locale: Locale, { status, link, damagedCount }: ExportJob): Mail {
  const text = EXPORT_TEXT[locale];
  const button = { link, label: text.button };
  if (status === 'failed') return composeMail(locale, text.failedSubject, [text.failed, button]);
  return composeMail(locale, text.subject, [
    text.ready,
    ...(damagedCount ? [text.damaged] : []),
    button,
    text.howTo(EXPORT_VALID_DAYS),
  ]);
}
