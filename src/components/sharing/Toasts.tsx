import Check from 'lucide-react-native/icons/check';
import { type ReactElement, use } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { FloatingBarHeight } from '../ui/clearance';
import { Glass } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const SHOWN_FOR_MS = 6000;

const LOOKS: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <Glass
        solid
        accessible
        role="status"
        aria-live="polite"
        pointerEvents="none"
        className="max-w-[92%] flex-row items-center gap-3 px-5 py-3"
      >
        <Icon of={Check} tone="primary" />
        <Text>{text1}</Text>
      </Glass>
    ),
};

/** Only for what went well and also shows on the screen itself. Errors stay beside their cause. */
export function toast(text: string): void {
  Toast.show({ text1: text });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

/** Ends a screen that shows toasts. */
export function Toasts(): ReactElement {
  const clearance = Math.max(useSafeAreaInsets().bottom, use(FloatingBarHeight));
  const duration = useReducedMotion() ? 0 : 200;
  return (
    <Toast
      config={LOOKS}
      position="bottom"
      bottomOffset={clearance + 16}
      visibilityTime={SHOWN_FOR_MS}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
