import type { WingTheme } from '@palace/domain';
import { WING_CARDS } from '@palace/scene/catalogue';
import { HOUSE_HUE, type Palette, paletteOf } from '@palace/theme';
import { vars } from 'nativewind';
import { createContext, type ReactElement, use, useMemo } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

const TintContext = createContext({ hue: HOUSE_HUE, palette: paletteOf('light') });

/** The same colours as the classes, for what takes a colour as a prop. */
export const usePalette = (): Palette => use(TintContext).palette;

/** Gives all within it the colours of a wing or, with no theme, those of its surroundings. */
export function Tinted({
  theme,
  style,
  ...props
}: ViewProps & { theme?: WingTheme }): ReactElement {
  const outer = use(TintContext);
  const hue = theme ? WING_CARDS[theme].hue : outer.hue;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const tint = useMemo(() => {
    const palette = paletteOf(scheme, hue);
    return { hue, palette, variables: vars(palette) };
  }, [scheme, hue]);
  return (
    <TintContext value={tint}>
      <View {...props} style={[tint.variables, style]} />
    </TintContext>
  );
}
