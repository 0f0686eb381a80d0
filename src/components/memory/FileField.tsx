import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import VideoIcon from 'lucide-react-native/icons/video';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/use-layout';
import { usePicking } from '@/hooks/use-picking';
import { HAS_CAMERA } from '@/platform/file-picker';
import type { PickedFile } from '@/platform/files';
import { useArrivals } from '@/stores/shoebox';

import { Button } from '../ui/button';
import { IconDisc } from '../ui/icon';

interface Props {
  /** The kind of the file that there is already, which `children` show. */
  holds?: PickedFile['kind'];
  /** For a new memory: where many files would hang. */
  roomId?: string;
  onPick: (file: PickedFile) => void;
  children?: ReactNode;
}

/** Chooses a memory's photo or video. Several at once go to the shoebox. */
export function FileField({ holds, roomId, onPick, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dropped = useArrivals(({ single }) => (roomId && isFocused ? single : null));

  function openShoebox(many: PickedFile[] | null): void {
    useArrivals.setState({ many });
    navigation.dispatch(StackActions.replace('Shoebox', { roomId }));
  }

  const { picking, trouble } = usePicking(!!roomId, files =>
    files.length > 1 ? openShoebox(files) : onPick(files[0]),
  );

  useEffect(() => {
    if (!dropped) return;
    useArrivals.setState({ single: null });
    onPick(dropped);
  }, [dropped, onPick]);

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
          {!!roomId && (
            <Button
              kind="plain"
              icon={Images}
              label={t('shoebox.title')}
              onPress={() => openShoebox(null)}
            />
          )}
        </View>
      )}
      {trouble}
    </View>
  );
}
