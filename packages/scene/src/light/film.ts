// How light is stored, and how it becomes a colour on screen. `render/shaders/common.ts` does the same on the GPU.

const table = (value: (fraction: number) => number): Float32Array =>
  Float32Array.from({ length: 256 }, (_, byte) => value(byte / 255));

/** From an sRGB byte. */
export const LINEAR = table(x => x ** 2.2);

export const encodeLight = (light: number): number =>
  Math.round(Math.sqrt(light / (light + 1)) * 255);
export const DECODED_LIGHT = table(x => (x * x) / (1.001 - x * x));

/** Indexed by 256 × the square root of the exposed light. */
const CURVE = Uint8Array.from({ length: 1024 }, (_, step) => {
  const x = (step / 256) ** 2;
  return Math.round(
    Math.min(1, (x * (2.3 * x + 0.12)) / (x * (2.25 * x + 0.95) + 0.24)) ** 0.4545 * 255,
  );
});
const curve = (light: number): number => CURVE[Math.min(1023, (Math.sqrt(light) * 256 + 0.5) | 0)];

/** Writes exposed light as three sRGB bytes. Highlights bleach, as on film. */
export function develop(
  out: Uint8Array,
  at: number,
  red: number,
  green: number,
  blue: number,
): void {
  const bleach = Math.max(red * 0.3 + green * 0.5 + blue * 0.2 - 0.7, 0) * 0.18;
  out[at] = curve(red + bleach);
  out[at + 1] = curve(green + bleach);
  out[at + 2] = curve(blue + bleach);
}
