import Camera from 'lucide-react-native/icons/camera';
import FileImage from 'lucide-react-native/icons/file-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, View } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';
import type { PhotoSource, PickedFile } from '@/platform/files';
import { PHOTO_SOURCES, pickPhoto } from '@/platform/photo-picker';

import { Button } from '../ui/button';
import { Icon, IconDisc } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

function Preview({ file }: { file: PickedFile }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const shape = `overflow-hidden rounded-card ${isWide ? 'aspect-square' : 'aspect-[4/3]'}`;
  // The server reads kinds that this device does not, so that is no reason to refuse the file.
  if (isUnreadable) {
    return (
      <View className={`items-center justify-center gap-3 bg-accent p-5 ${shape}`}>
        <Icon of={FileImage} tone="primary" size={44} />
        <Text className="text-center">{file.name}</Text>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={t('form.preview')} className={`bg-stage ${shape}`}>
      <Image
        source={{ uri: file.uri }}
        resizeMode="contain"
        onError={() => setIsUnreadable(true)}
        className="h-full w-full"
      />
    </View>
  );
}

interface Props {
  file?: PickedFile;
  onPick: (file: PickedFile) => void;
}

export function PhotoField({ file, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [trouble, setTrouble] = useState<'denied' | 'unavailable'>();

  async function handlePick(source: PhotoSource): Promise<void> {
    const outcome = await pickPhoto(source);
    if (outcome === 'cancelled') return;
    setTrouble(typeof outcome === 'string' ? outcome : undefined);
    if (typeof outcome !== 'string') onPick(outcome);
  }

  const buttons = PHOTO_SOURCES.map(source =>
    source === 'camera' ? (
      <Button
        key={source}
        kind="soft"
        icon={Camera}
        label={t('form.takePhoto')}
        onPress={() => handlePick(source)}
      />
    ) : (
      <Button
        key={source}
        kind={file ? 'soft' : 'main'}
        label={t(file ? 'form.changePhoto' : 'form.choosePhoto')}
        onPress={() => handlePick(source)}
      />
    ),
  );
  return (
    <View className="gap-3">
      {file && <Preview key={file.uri} file={file} />}
      <View
        className={
          file
            ? 'gap-3'
            : `items-center justify-center gap-4 rounded-card border border-dashed border-outline bg-card p-6 ${
                isWide ? 'aspect-square' : ''
              }`
        }
      >
        {!file && <IconDisc of={ImagePlus} large />}
        {buttons}
      </View>
      {trouble && (
        <Notice alarming text={t(`form.${trouble}`)}>
          {trouble === 'denied' && (
            <Button label={t('form.openSettings')} onPress={() => Linking.openSettings()} />
          )}
        </Notice>
      )}
    </View>
  );
}
