import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '../ui/icon';
import { Text } from '../ui/text';

export function DropVeil(): ReactElement {
  const { t } = useTranslation();
  return (
    <View pointerEvents="none" className="absolute inset-0 z-30 bg-scrim p-4">
      <View className="flex-1 items-center justify-center rounded-card border-4 border-dashed border-primary p-5">
        <View className="items-center gap-4 rounded-card bg-card px-10 py-8">
          <IconDisc of={Images} large />
          <Text bold size="heading" className="text-center">
            {t('shoebox.letGo')}
          </Text>
        </View>
      </View>
    </View>
  );
}
