import { clsx } from 'clsx';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWalkLayout } from '@/hooks/use-walk-layout';
import { hasTouchScreen } from '@/platform/device';
import { usePreferences } from '@/stores/preferences';
import { useWalk } from '@/stores/walk';

import { Glass } from '../ui/glass';
import { Text } from '../ui/text';

/** Shown on a device's first walk, until the first move. Taps go through it. */
export function MovingHint(): ReactElement | null {
  const { t } = useTranslation();
  const [isFirstVisit] = useState(() => !usePreferences.getState().knowsHowToMove);
  const hasMoved = useWalk(walk => walk.hasMoved);
  const { isShort } = useWalkLayout();
  useEffect(() => {
    usePreferences.setState({ knowsHowToMove: true });
  }, []);

  if (!isFirstVisit || hasMoved) return null;
  // On a short screen the picture reaches the top, so the hint stands beside it.
  return (
    <View pointerEvents="none" className={clsx('pt-2', isShort ? 'w-[30%]' : 'items-center')}>
      <Glass role="note" className={clsx('max-w-dialog py-2', isShort ? 'px-3' : 'px-5')}>
        <Text size="label" className="text-center">
          {t(hasTouchScreen() ? 'walk.hintTouch' : 'walk.hintKeys')}
        </Text>
      </Glass>
    </View>
  );
}
