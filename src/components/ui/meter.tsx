import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Meter({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.min(100, Math.ceil(share * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-3 overflow-hidden rounded-full bg-border"
    >
      <View className="h-3 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
