import CalendarRange from 'lucide-react-native/icons/calendar-range';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import type { RoomSite } from '@/lib/palace/sites';
import type { Print } from '@/lib/shoebox/types';
import { formatBytes } from '@/lib/text/format';

import { RoomPicker } from '../arranging/RoomPicker';
import { FileThumbnail } from '../memory/FilePreview';
import { Audience } from '../sharing/Audience';
import { InfoRow, Row, RowGroup } from '../ui/rows';
import { PRINTS_IN_FAN } from './PrintFan';
import { ShoeboxCard } from './ShoeboxCard';

/** Others would show as blanks in most browsers. */
const DRAWABLE = /\.(jpe?g|png|webp)$/i;

export function PlanCard({
  prints,
  children,
}: {
  prints: Print[];
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const years = prints.flatMap(({ dateValue }) => dateValue?.slice(0, 4) ?? []);
  const span = [...new Set([years[0], years[years.length - 1]])].join(' – ');
  const size = formatBytes(
    prints.reduce((bytes, { file }) => bytes + file.bytes, 0),
    locale,
  );
  const drawable = prints.filter(({ file }) => DRAWABLE.test(file.name));
  const stride = Math.max(1, Math.floor((drawable.length - 1) / (PRINTS_IN_FAN - 1)));
  return (
    <ShoeboxCard
      title={t('shoebox.ready', { count: prints.length })}
      detail={prints.length ? [span, size].filter(Boolean).join(' · ') : undefined}
      pictures={drawable
        .filter((_, index) => index % stride === 0)
        .slice(0, PRINTS_IN_FAN)
        .map(({ file }) => (
          <FileThumbnail key={file.uri} file={file} />
        ))}
    >
      {children}
    </ShoeboxCard>
  );
}

interface Props {
  site: RoomSite;
  prints: Print[];
  freePlaces: number;
  onRoom: (roomId: string) => void;
}

export function PlanRows({
  site: { palace, room },
  prints,
  freePlaces,
  onRoom,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const undated = prints.filter(({ dateValue }) => !dateValue).length;
  return (
    <>
      <RowGroup>
        <Row
          icon={DoorOpen}
          label={room.title}
          detail={t('arrange.free', { count: freePlaces })}
          onPress={() => setIsChoosing(true)}
        />
        <InfoRow
          icon={CalendarRange}
          label={t(undated === prints.length ? 'shoebox.orderByName' : 'shoebox.order')}
          detail={undated ? t('shoebox.undated', { count: undated }) : t('shoebox.allDated')}
        />
      </RowGroup>
      <Audience room={room} />
      {isChoosing && (
        <RoomPicker
          palace={palace}
          currentId={room.id}
          onChoose={({ id }) => {
            setIsChoosing(false);
            onRoom(id);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
