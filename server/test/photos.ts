import sharp from 'sharp';

export const QUARTERS = {
  red: [200, 40, 40],
  green: [40, 160, 80],
  blue: [40, 80, 200],
  yellow: [230, 200, 60],
};

/** Red top left, green top right, blue bottom left, yellow bottom right, so that any turn or flip shows. */
export function quarters(width = 120, height = 80) {
  const pixels = Buffer.from(Object.values(QUARTERS).flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    kernel: 'nearest',
    fit: 'fill',
  });
}

export const smallPhoto = () => quarters().jpeg().toBuffer();

/** The red, green and blue at a place given as fractions of the width and height. */
export async function colourAt(picture: Buffer, x: number, y: number) {
  const { data, info } = await sharp(picture, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(at, at + 3)];
}

export const colourDistance = (a: number[], b: number[]) =>
  Math.max(...a.map((value, channel) => Math.abs(value - b[channel])));
