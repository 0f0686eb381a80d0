import { PHOTO_MAX_BYTES, VIDEO_MAX_BYTES } from '@palace/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { ApiProblem } from '@/lib/api/problem';
import type { Job } from '@/lib/queue/types';
import type { Skipped } from '@/lib/shoebox/types';
import { formatBytes } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { useProblemText } from '../ui/notice';
import { InfoRow, Row, RowGroup } from '../ui/rows';

const ROWS_ON_PAGE = 3;

/** Files that were never sent, by name and with the reason. */
export function SkippedFiles({
  skipped,
  folded,
}: {
  skipped: Skipped[];
  folded?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  if (!skipped.length) return null;

  const title = t('shoebox.leftOut', { count: skipped.length });
  const limits = {
    photo: formatBytes(PHOTO_MAX_BYTES, locale),
    video: formatBytes(VIDEO_MAX_BYTES, locale),
  };
  const rowOf = ({ name, reason }: Skipped, index: number): ReactElement => (
    <InfoRow key={index} label={name} detail={t(`shoebox.reason.${reason}`, limits)} />
  );
  return (
    <>
      {folded ? (
        <RowGroup>
          <Row label={title} onPress={() => setShowsAll(true)} />
        </RowGroup>
      ) : (
        <RowGroup title={title}>
          {skipped.slice(0, ROWS_ON_PAGE).map(rowOf)}
          {skipped.length > ROWS_ON_PAGE && (
            <Button
              kind="plain"
              label={t('shoebox.seeAll', { total: skipped.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowGroup>
      )}
      {showsAll && (
        <Dialog holdsList title={title} onClose={() => setShowsAll(false)}>
          <FlatList
            data={skipped}
            keyExtractor={(_, index) => String(index)}
            contentContainerClassName="px-2 pb-4"
            renderItem={({ item, index }) => rowOf(item, index)}
          />
        </Dialog>
      )}
    </>
  );
}

/** Files that the server refused. The queue keeps them, and its own screen deals with them. */
export function HeldFiles({ held }: { held: Job[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describe = useProblemText();
  if (!held.length) return null;
  return (
    <RowGroup title={t('shoebox.held', { count: held.length })}>
      {held.slice(0, ROWS_ON_PAGE).map(({ id, file, problem = 'internal' }) => (
        <InfoRow key={id} label={file?.name ?? ''} detail={describe(new ApiProblem(problem))} />
      ))}
      <Button
        kind="plain"
        label={
          held.length > ROWS_ON_PAGE
            ? t('shoebox.seeAll', { total: held.length })
            : t('shoebox.seeHeld')
        }
        onPress={() => navigation.navigate('Waiting')}
      />
    </RowGroup>
  );
}
