import ImageIcon from 'lucide-react-native/icons/image';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';

export const PRINTS_IN_FAN = 3;
const DEGREES_APART = 8;

/** A few pictures, like prints taken out of the box. Each child fills its print. */
export function PrintFan({ children }: { children: ReactNode }): ReactElement {
  const pictures = Children.toArray(children);
  const prints = pictures.length ? pictures : Array.from({ length: PRINTS_IN_FAN }, () => null);
  return (
    <View aria-hidden className="flex-row justify-center pb-3 pt-1">
      {prints.map((picture, index) => {
        const turn = index - (prints.length - 1) / 2;
        return (
          <View
            key={index}
            className={`-mx-2 rounded-[6px] border border-border bg-background p-1.5 pb-4 ${
              turn ? '' : 'z-10'
            }`}
            style={{
              transform: [
                { translateY: Math.abs(turn) * 8 },
                { rotate: `${turn * DEGREES_APART}deg` },
              ],
            }}
          >
            <View className="h-20 w-20 items-center justify-center overflow-hidden bg-accent">
              <Icon of={ImageIcon} tone="primary" size={32} />
              {picture}
            </View>
          </View>
        );
      })}
    </View>
  );
}
