import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType } from 'react-native-video';

import type { SilentVideoProps } from './sound-types';

/** Fills its parent and plays once, leaving whatever else sounds on the phone alone. */
export function SilentVideo({ source, matrix, onOver }: SilentVideoProps): ReactElement {
  return (
    <Video
      source={source}
      muted
      disableFocus
      disableAudioSessionManagement
      // Android's usual surface follows no transform.
      viewType={ViewType.TEXTURE}
      shutterColor="transparent"
      resizeMode="stretch"
      onEnd={onOver}
      onError={onOver}
      style={[StyleSheet.absoluteFill, { transform: [{ matrix }] }]}
    />
  );
}
