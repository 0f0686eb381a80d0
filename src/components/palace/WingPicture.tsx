import type { WingTheme } from '@palace/domain';
import { WING_CARDS } from '@palace/scene/catalogue';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType, StyleSheet, View } from 'react-native';

export function WingPicture({
  theme,
  className,
}: {
  theme: WingTheme;
  className: string;
}): ReactElement {
  return (
    <View aria-hidden className={clsx('overflow-hidden bg-border', className)}>
      <Image
        source={WING_CARDS[theme].picture as ImageSourcePropType}
        resizeMode="cover"
        style={styles.fill}
      />
    </View>
  );
}

// As a style, since a bundled picture brings a size of its own that would win over a class.
const styles = StyleSheet.create({ fill: { position: 'absolute', width: '100%', height: '100%' } });
