import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back otherwise leaves the whole screen, also from a later step within it. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  // There is none before signing in.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) return false;
      onBack();
      return true;
    });
    return () => watch.remove();
  }, [navigation, onBack]);
}
