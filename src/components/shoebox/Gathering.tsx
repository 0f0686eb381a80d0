import { SHOEBOX_MAX_FILES } from '@palace/domain';
import { useIsFocused } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-language';
import { usePicking } from '@/hooks/use-picking';
import type { RoomSite } from '@/lib/palace/sites';
import { withoutLitter } from '@/lib/shoebox/litter';
import { HAS_FOLDERS } from '@/platform/file-picker';
import type { PickedFile } from '@/platform/files';
import { useArrivals } from '@/stores/shoebox';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { Planning } from './Planning';
import { PrintFan } from './PrintFan';
import { ShoeboxRows } from './ShoeboxRows';

interface Props {
  site: RoomSite;
  onRoom: (roomId: string) => void;
  onStarted: (batchId: string) => void;
  onBack: () => void;
}

/** Collects the files, however they come, and then shows the plan for them. */
export function Gathering(props: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isFocused = useIsFocused();
  const arrived = useArrivals(({ many }) => (isFocused ? many : null));
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [refusal, setRefusal] = useState<'noneFound' | 'tooMany'>();

  function add(brought: PickedFile[]): void {
    const all = [...files, ...withoutLitter(brought)];
    if (all.length === files.length) return setRefusal('noneFound');
    if (all.length > SHOEBOX_MAX_FILES) return setRefusal('tooMany');
    setRefusal(undefined);
    setFiles(all);
  }

  const { picking, trouble } = usePicking(true, add);
  const takeArrived = useEffectEvent(add);
  useEffect(() => {
    if (!arrived) return;
    useArrivals.setState({ many: null });
    takeArrived(arrived);
  }, [arrived]);

  const notices = (
    <>
      {refusal && (
        <Notice
          alarming
          text={t(`shoebox.${refusal}`, { max: SHOEBOX_MAX_FILES.toLocaleString(locale) })}
        />
      )}
      {trouble}
    </>
  );
  if (files.length)
    return (
      <Planning
        {...props}
        files={files}
        notices={notices}
        more={
          <Button
            kind="plain"
            icon={Plus}
            label={t('shoebox.chooseMore')}
            {...picking('mixed', 'library')}
          />
        }
        onRetry={() => setFiles([...files])}
      />
    );
  return (
    <Page title={t('shoebox.title')} onBack={props.onBack}>
      {notices}
      <View className="gap-5 overflow-hidden rounded-card border border-dashed border-outline bg-card p-6">
        <PrintFan>{null}</PrintFan>
        <Text size="lead" className="text-center">
          {t('shoebox.invitation')}
        </Text>
        <View className="w-full max-w-[26rem] gap-3 self-center">
          <Button icon={Images} label={t('shoebox.choose')} {...picking('mixed', 'library')} />
          {HAS_FOLDERS && (
            <>
              <Button
                kind="soft"
                icon={FolderOpen}
                label={t('shoebox.chooseFolder')}
                {...picking('mixed', 'folder')}
              />
              <Text tone="subtle" className="pt-1 text-center">
                {t('shoebox.orDrop')}
              </Text>
            </>
          )}
        </View>
      </View>
      <ShoeboxRows />
    </Page>
  );
}
