import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { HAS_CAMERA, pickFiles } from '@/platform/file-picker';
import type { FileSource, PickedFile, PickRequest } from '@/platform/files';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

interface Picking {
  /** The props of a button that opens a picker. */
  picking: (
    kind: PickRequest['kind'],
    source: FileSource,
  ) => { busy: boolean; onPress: () => void };
  /** Why the picker gave nothing, and what else can be tried. */
  trouble: ReactElement | undefined;
}

export function usePicking(several: boolean, onPicked: (files: PickedFile[]) => void): Picking {
  const { t } = useTranslation();
  const [cause, setCause] = useState<'denied' | 'unavailable'>();
  const [waitingFor, setWaitingFor] = useState<string>();

  /** A phone may need a while to copy or shrink a file, so the button shows that it is at work. */
  const picking: Picking['picking'] = (kind, source) => ({
    busy: waitingFor === kind + source,
    async onPress() {
      // An older browser never says that its chooser was cancelled.
      if (HAS_CAMERA) setWaitingFor(kind + source);
      const outcome = await pickFiles({ kind, source, several });
      setWaitingFor(undefined);
      if (outcome === 'cancelled') return;
      setCause(typeof outcome === 'string' ? outcome : undefined);
      if (typeof outcome !== 'string') onPicked(outcome);
    },
  });

  const trouble = cause && (
    <Notice alarming text={t(`form.${cause}`)}>
      {cause === 'denied' && (
        <Button label={t('form.openSettings')} onPress={() => Linking.openSettings()} />
      )}
      <Button
        kind="soft"
        icon={FolderOpen}
        label={t('form.chooseFile')}
        {...picking('mixed', 'files')}
      />
    </Notice>
  );
  return { picking, trouble };
}
