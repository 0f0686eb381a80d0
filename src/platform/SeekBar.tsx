import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SeekBarProps } from './sound-types';

export function SeekBar({
  label,
  valueText,
  position,
  seconds,
  colour,
  onSeek,
}: SeekBarProps): ReactElement {
  // While a finger holds the thumb, playing on must not pull it away.
  const [heldAt, setHeldAt] = useState<number>();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={heldAt ?? position}
      maximumValue={seconds}
      tapToSeek
      minimumTrackTintColor={colour}
      thumbTintColor={colour}
      onSlidingStart={setHeldAt}
      // A screen reader moves the thumb without holding it.
      onValueChange={to => heldAt === undefined && onSeek(to)}
      onSlidingComplete={to => {
        setHeldAt(undefined);
        onSeek(to);
      }}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({ bar: { height: 48 } });
