import { useMutation, useQueryClient } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { downloadExport, exportQuery } from '@/lib/api/exporting';

import { Button } from '../ui/button';
import { Meter } from '../ui/meter';
import { Notice, ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';

export function ExportDownload({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const client = useQueryClient();
  const [share, setShare] = useState<number>();
  const stopper = useRef<AbortController>(null);
  const download = useMutation({
    mutationFn() {
      stopper.current = new AbortController();
      return downloadExport(id, { onProgress: setShare, signal: stopper.current.signal });
    },
    onMutate: () => setShare(undefined),
    // It may have expired, or be under a new check.
    onError() {
      void client.invalidateQueries({ queryKey: exportQuery.queryKey });
    },
  });
  const handleStop = (): void => stopper.current?.abort();
  useEffect(() => handleStop, []);

  if (download.isPending && share !== undefined)
    return (
      <View className="gap-3">
        <Text>{t('export.downloading')}</Text>
        <Meter label={t('export.downloading')} share={share} />
        <Button kind="soft" label={t('common.stop')} onPress={handleStop} />
      </View>
    );
  return (
    <View className="gap-3">
      <Button
        icon={Download}
        label={t('export.download')}
        busy={download.isPending}
        onPress={download.mutate}
      />
      <ProblemNotice error={download.error} />
      {download.data === 'no_room' && <Notice alarming text={t('export.noRoom')} />}
      {download.data === 'started' && <Notice text={t('export.started')} />}
    </View>
  );
}
