import { JOYSTICK_SIZE_PX, type Stop } from '@palace/scene/protocol';
import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '@/hooks/use-spaces';
import { useWalkLayout } from '@/hooks/use-walk-layout';
import type { Director } from '@/lib/walk/director';
import { stopBeside } from '@/lib/walk/spaces';
import { useArranging } from '@/stores/arranging';
import { takeControl, useWalk } from '@/stores/walk';

import { Glass, GlassButton } from '../ui/glass';
import { FacingCaption } from './FacingCaption';

const BESIDE_JOYSTICK = { marginLeft: JOYSTICK_SIZE_PX + 8 };

interface Props {
  director: Director;
  visit?: Visit;
  onChoose: (stop: Stop) => void;
  onHang?: () => void;
}

export function WalkFooter({ director, visit, onChoose, onHang }: Props): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort, iconsOnly, joystick } = useWalkLayout();
  const isTouring = useWalk(walk => walk.isTouring);
  const isArranging = useArranging(({ chosen }) => !!chosen);

  function handleStep(by: 1 | -1): void {
    takeControl();
    const room = visit?.space.kind === 'room' && visit.space.canHang && visit.space;
    // Someone who carries memories is looking for an empty place.
    if (room && useArranging.getState().chosen?.length)
      director.send({ type: 'go-to', stop: stopBeside(room, useWalk.getState().facing, by) });
    else director.send({ type: 'step', by });
  }

  function handleTour(): void {
    if (isTouring) director.send({ type: 'halt' });
    useWalk.setState({ isTouring: !isTouring, hasMoved: true });
  }

  const cell = { iconOnly: iconsOnly, className: isNarrow ? 'grow basis-[45%]' : 'min-w-24 px-3' };
  return (
    <View
      pointerEvents="box-none"
      className={clsx('gap-2', isShort ? 'flex-row items-end justify-end' : 'items-center')}
      style={isShort && joystick && BESIDE_JOYSTICK}
    >
      {visit && <FacingCaption visit={visit} onChoose={onChoose} />}
      <View
        pointerEvents="box-none"
        className={isNarrow ? 'min-h-30 justify-end self-stretch' : undefined}
        style={isNarrow && BESIDE_JOYSTICK}
      >
        <Glass className={clsx('flex-row p-1', isNarrow && 'flex-wrap')}>
          <GlassButton
            {...cell}
            icon={ChevronLeft}
            label={t('walk.previous')}
            onPress={() => handleStep(-1)}
          />
          <GlassButton
            {...cell}
            icon={ChevronRight}
            label={t('walk.next')}
            onPress={() => handleStep(1)}
          />
          {!isArranging && !!visit?.memories.length && (
            <GlassButton
              {...cell}
              icon={isTouring ? Square : Play}
              label={t(isTouring ? 'common.stop' : 'walk.tour')}
              aria-label={t(isTouring ? 'walk.stopTour' : 'walk.startTour')}
              emphasis={isTouring ? 'chosen' : undefined}
              onPress={handleTour}
            />
          )}
          {!isArranging && onHang && (
            <GlassButton
              {...cell}
              icon={Plus}
              label={t('walk.hang')}
              aria-label={t('common.hangPhoto')}
              emphasis="filled"
              onPress={onHang}
            />
          )}
        </Glass>
      </View>
    </View>
  );
}
