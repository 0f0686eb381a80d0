import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { SilentVideoProps } from './sound-types';

/** Fills its parent and plays once, leaving whatever else sounds on the phone alone. */
export function SilentVideo({ source, matrix, onOver }: SilentVideoProps): ReactElement {
  return (
    <Video
      source={source}
      muted
      disableFocus
      shutterColor="transparent"
      resizeMode="stretch"
      onEnd={onOver}
      onError={onOver}
      // Android's player draws on a surface that can't be tilted, so there it fills the upright box.
      style={[StyleSheet.absoluteFill, Platform.OS === 'ios' && { transform: [{ matrix }] }]}
    />
  );
}
