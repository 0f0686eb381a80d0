import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  useEffect(() => {
    usePreferences.setState({ knowsHowToMove: true });
  }, []);

  if (!isFirstVisit || hasMoved) return null;
  return (
    <View pointerEvents="none" className="items-center pt-2">
      <Glass role="note" className="max-w-dialog px-5 py-2">
        <Text size="label" className="text-center">
          {t(hasTouchScreen() ? 'walk.hintTouch' : 'walk.hintKeys')}
        </Text>
      </Glass>
    </View>
  );
}
