import type { Room } from '@palace/domain';
import { useTranslation } from 'react-i18next';

import type { RoomSite } from '@/lib/palace/sites';
import { formatList } from '@/lib/text/format';

import { useLocale } from './use-language';

const MOST_NAMES = 3;

interface AudienceTexts {
  /** The first few, and how many more. */
  few: (names: string[]) => string;
  /** For the owner of a shared room. */
  short: (room: Room) => string | undefined;
  /** Nothing for a room that only its owner sees. */
  sentence: (site: RoomSite) => string | undefined;
}

export function useAudience(): AudienceTexts {
  const { t } = useTranslation();
  const locale = useLocale();

  function few(all: string[]): string {
    const names = all.slice(0, MOST_NAMES).join(', ');
    const number = all.length - MOST_NAMES;
    return number > 0 ? t('audience.more', { names, number }) : formatList(all, locale);
  }

  return {
    few,
    short: ({ visitors }) =>
      visitors.length ? t('audience.short', { names: few(visitors) }) : undefined,
    sentence({ palace, room: { role, title, visitors } }) {
      if (role !== 'owner') return t('audience.visitor', { room: title, owner: palace.ownerName });
      return visitors.length
        ? t('audience.owner', { room: title, names: few(visitors) })
        : undefined;
    },
  };
}
