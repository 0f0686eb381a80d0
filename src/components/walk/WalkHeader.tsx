import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Box from 'lucide-react-native/icons/box';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useWalkLayout } from '@/hooks/use-walk-layout';
import { type Site, titleOf } from '@/lib/palace/sites';

import { Glass, GlassButton } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  site: Site;
  showsList: boolean;
  onBack: () => void;
  onRooms: () => void;
  onToggleList: () => void;
}

function wayBackFrom({ room }: Site): 'overview' | 'hall' | 'corridor' {
  if (!room) return 'overview';
  return room.isCorridor ? 'hall' : 'corridor';
}

export function WalkHeader({
  site,
  showsList,
  onBack,
  onRooms,
  onToggleList,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { iconsOnly, isNarrow } = useWalkLayout();
  const back = wayBackFrom(site);
  const title = titleOf(site);
  const padding = isNarrow ? 'px-2.5' : 'min-w-32 px-5';
  return (
    <View pointerEvents="box-none" className="flex-row items-stretch justify-between gap-1.5">
      <Glass solid={showsList}>
        <GlassButton
          icon={ArrowLeft}
          iconOnly={iconsOnly}
          label={t(`walk.back.${back}`)}
          aria-label={t(`walk.backTo.${back}`)}
          onPress={onBack}
          className={`grow ${padding}`}
        />
      </Glass>
      <Glass solid={showsList} className={isNarrow ? 'flex-1' : 'max-w-dialog shrink'}>
        <Pressable
          role="button"
          aria-label={`${title}, ${t('walk.rooms')}`}
          onPress={onRooms}
          className={`min-h-14 grow flex-row items-center justify-center gap-1 rounded-float py-1 hover:bg-pressed active:bg-pressed ${padding}`}
        >
          <Text bold size={isNarrow ? 'label' : 'lead'} numberOfLines={2} className="text-center">
            {title}
          </Text>
          <Icon of={ChevronDown} size={20} />
        </Pressable>
      </Glass>
      <Glass solid={showsList}>
        <GlassButton
          icon={showsList ? Box : LayoutGrid}
          iconOnly={iconsOnly}
          label={t(showsList ? 'walk.scene' : 'walk.list')}
          aria-label={t(showsList ? 'walk.sceneView' : 'walk.listView')}
          onPress={onToggleList}
          className={`grow ${padding}`}
        />
      </Glass>
    </View>
  );
}
