import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import VideoIcon from 'lucide-react-native/icons/video';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';
import { HAS_CAMERA, pickFile } from '@/platform/file-picker';
import type { FileSource, MediaKind, PickedFile } from '@/platform/files';

import { Button } from '../ui/button';
import { IconDisc } from '../ui/icon';
import { Notice } from '../ui/notice';

interface Props {
  /** The kind of the file that there is already, which `children` show. */
  holds?: PickedFile['kind'];
  /** For a new memory: where many files would hang. */
  roomId?: string;
  onPick: (file: PickedFile) => void;
  children?: ReactNode;
}

/** Chooses a memory's photo or video. */
export function FileField({ holds, onPick, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [trouble, setTrouble] = useState<'denied' | 'unavailable'>();
  const [waitingFor, setWaitingFor] = useState<string>();

  /** A phone may need a while to copy or shrink a file, so the button shows that it is at work. */
  const picking = (kind: MediaKind, source: FileSource) => ({
    busy: waitingFor === kind + source,
    async onPress() {
      // An older browser never says that its chooser was cancelled.
      if (HAS_CAMERA) setWaitingFor(kind + source);
      const outcome = await pickFile(kind, source);
      setWaitingFor(undefined);
      if (outcome === 'cancelled') return;
      setTrouble(typeof outcome === 'string' ? outcome : undefined);
      if (typeof outcome !== 'string') onPick(outcome);
    },
  });

  const buttons = (
    <View className="gap-3 self-stretch">
      <Button
        kind={holds ? 'soft' : 'main'}
        icon={ImageIcon}
        label={t(holds === 'photo' ? 'form.changePhoto' : 'form.choosePhoto')}
        {...picking('photo', 'library')}
      />
      <Button
        kind="soft"
        icon={Film}
        label={t(holds === 'video' ? 'video.change' : 'video.choose')}
        {...picking('video', 'library')}
      />
      {HAS_CAMERA && (
        <>
          <Button
            kind="soft"
            icon={Camera}
            label={t('form.takePhoto')}
            {...picking('photo', 'camera')}
          />
          <Button
            kind="soft"
            icon={VideoIcon}
            label={t('video.film')}
            {...picking('video', 'camera')}
          />
        </>
      )}
    </View>
  );
  return (
    <View className="gap-3">
      {children}
      {holds ? (
        buttons
      ) : (
        <View
          className={`items-center justify-center gap-4 rounded-card border border-dashed border-outline bg-card p-6 ${
            isWide ? 'py-14' : ''
          }`}
        >
          <IconDisc of={ImagePlus} large />
          {buttons}
        </View>
      )}
      {trouble && (
        <Notice alarming text={t(`form.${trouble}`)}>
          {trouble === 'denied' && (
            <Button label={t('form.openSettings')} onPress={() => Linking.openSettings()} />
          )}
          <Button
            kind="soft"
            icon={FolderOpen}
            label={t('form.chooseFile')}
            {...picking('photo', 'files')}
          />
        </Notice>
      )}
    </View>
  );
}
