import { contrast, hsl, type Rgb } from './colour';

export type Scheme = 'light' | 'dark';

/** The app's own hue. A wing brings another. */
export const HOUSE_HUE = 152;

const TEXT_CONTRAST = 4.5;

const css = (colour: Rgb, alpha = 1): string => `rgba(${colour.join(', ')}, ${alpha})`;

/** Hues differ in brightness, so the lightness steps away from the ground until text is legible. */
function legibleOn(ground: Rgb, hue: number, saturation: number, from: number, step: number): Rgb {
  const colour = hsl(hue, saturation, from);
  return contrast(colour, ground) >= TEXT_CONTRAST
    ? colour
    : legibleOn(ground, hue, saturation, from + step, step);
}

function lightPalette(hue: number) {
  const white = hsl(0, 0, 100);
  const accent = hsl(hue, 40, 92);
  return {
    background: css(hsl(hue, 25, 98)),
    card: css(white),
    accent: css(accent),
    border: css(hsl(hue, 14, 88)),
    outline: css(hsl(hue, 8, 50)),
    foreground: css(hsl(hue, 12, 12)),
    subtle: css(legibleOn(accent, hue, 8, 36, -1)),
    primary: css(legibleOn(accent, hue, 46, 40, -1)),
    inverse: css(white),
    danger: css(hsl(2, 68, 40)),
    alarm: css(hsl(4, 80, 96)),
    glass: css([255, 248, 240], 0.9),
    rim: css(white, 0.82),
    pressed: css([0, 0, 0], 0.08),
    scrim: css([0, 0, 0], 0.45),
    stage: css(hsl(hue, 8, 7)),
  };
}

export type Palette = ReturnType<typeof lightPalette>;
export type ColourName = keyof Palette;

function darkPalette(hue: number): Palette {
  const background = css(hsl(hue, 10, 8));
  const accent = hsl(hue, 24, 17);
  return {
    background,
    card: css(hsl(hue, 8, 12)),
    accent: css(accent),
    border: css(hsl(hue, 8, 21)),
    outline: css(hsl(hue, 8, 48)),
    foreground: css(hsl(hue, 18, 96)),
    subtle: css(legibleOn(accent, hue, 8, 70, 1)),
    primary: css(legibleOn(accent, hue, 50, 56, 1)),
    inverse: background,
    danger: css(hsl(4, 85, 74)),
    alarm: css(hsl(2, 35, 16)),
    glass: css([38, 36, 34], 0.88),
    rim: css([255, 255, 255], 0.22),
    pressed: css([255, 255, 255], 0.14),
    scrim: css([0, 0, 0], 0.62),
    stage: css(hsl(hue, 8, 4)),
  };
}

export function paletteOf(scheme: Scheme, hue: number = HOUSE_HUE): Palette {
  return scheme === 'dark' ? darkPalette(hue) : lightPalette(hue);
}
