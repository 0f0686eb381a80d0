import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Box from 'lucide-react-native/icons/box';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Move from 'lucide-react-native/icons/move';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsOffline } from '@/hooks/use-offline';
import { useWalkLayout } from '@/hooks/use-walk-layout';
import { type Site, titleOf } from '@/lib/palace/sites';

import { OfflineNote } from '../offline/OfflineNote';
import { Glass, GlassButton } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  site: Site;
  showsList: boolean;
  onBack: () => void;
  onRooms: () => void;
  onToggleList: () => void;
  onFind: () => void;
  onArrange?: () => void;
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
  onFind,
  onArrange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { iconsOnly, isNarrow, showsTools } = useWalkLayout();
  const isOffline = useIsOffline();
  const back = wayBackFrom(site);
  const title = titleOf(site);
  const padding = isNarrow ? 'px-2.5' : 'min-w-32 px-5';
  // Equal sides keep the name in the middle.
  const side = showsTools ? 'min-w-80 flex-1 flex-row gap-1.5' : 'flex-row';
  const buttons = (
    <View pointerEvents="box-none" className="flex-row items-stretch justify-between gap-1.5">
      <View pointerEvents="box-none" className={side}>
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
        {showsTools && (
          <Glass solid={showsList}>
            <GlassButton
              icon={Search}
              label={t('find.start')}
              aria-label={t('find.title')}
              onPress={onFind}
              className={`grow ${padding}`}
            />
          </Glass>
        )}
      </View>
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
      <View pointerEvents="box-none" className={`${side} justify-end`}>
        {showsTools && onArrange && (
          <Glass solid={showsList}>
            <GlassButton
              icon={Move}
              label={t('arrange.start')}
              aria-label={t('arrange.startHere')}
              onPress={onArrange}
              className={`grow ${padding}`}
            />
          </Glass>
        )}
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
    </View>
  );
  return (
    <View pointerEvents="box-none" className="gap-2">
      {buttons}
      {isOffline && <OfflineNote text={t('offline.note')} />}
    </View>
  );
}
