import UPNG from 'upng-js';
import type { Bytes } from '../bytes';

const BMP_HEADER_BYTES = 54;

function decode(png: Bytes) {
  const image = UPNG.decode(png.slice().buffer);
  return { ...image, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]!) };
}

export const hasTransparency = (png: Bytes): boolean =>
  decode(png).rgba.some((value, at) => at % 4 === 3 && value < 255);

/** The picture over a white ground, as a BMP file, which needs no compressing. */
export function bitmapOnWhite(png: Bytes): Bytes {
  const { width, height, rgba } = decode(png);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const file = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  file.set([0x42, 0x4d]);
  // Its length, where the pixels start, the length of the rest of the header, the size, one plane of 24 bits.
  const header = new DataView(file.buffer);
  [file.length, 0, BMP_HEADER_BYTES, 40, width, height, 1 + (24 << 16)].forEach((value, index) =>
    header.setUint32(2 + index * 4, value, true),
  );
  for (let row = 0, from = 0; row < height; row++) {
    // Rows run upwards, and colours as blue, green, red.
    let to = BMP_HEADER_BYTES + (height - 1 - row) * rowBytes;
    for (let column = 0; column < width; column++, from += 4) {
      const opacity = rgba[from + 3]! / 255;
      for (let colour = 2; colour >= 0; colour--) file[to++] = 255 - (255 - rgba[from + colour]!) * opacity;
    }
  }
  return file;
}
