import {createHash} from 'node:crypto';
import {crc32, deflateSync} from 'node:zlib';

type Color = [red: number, green: number, blue: number];

const COLORS: Color[] = [
  [103, 76, 159],
  [29, 134, 214],
  [224, 128, 54],
  [38, 150, 178],
  [191, 79, 150],
  [46, 148, 100],
  [205, 84, 84],
  [84, 104, 204],
];

function chunk(type: string, data: Buffer): Buffer {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4);
  data.copy(bytes, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
}

function png(
  width: number,
  height: number,
  colorAt: (x: number, y: number) => Color,
): Buffer<ArrayBuffer> {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  const stride = 1 + width * 3;
  const rows = Buffer.alloc(stride * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      rows.set(colorAt(x, y), y * stride + 1 + x * 3);
    }
  }
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

function patternOf(name: string): {bytes: Buffer; color: Color} {
  const bytes = createHash('sha1').update(name).digest();
  return {bytes, color: COLORS[bytes.readUInt8(19) % COLORS.length] as Color};
}

/** A mirrored five-by-five pattern, like GitHub's default avatars. */
export function avatar(login: string): Buffer<ArrayBuffer> {
  const {bytes, color} = patternOf(login);
  return png(108, 108, (x, y) => {
    const column = Math.abs(Math.floor(x / 12) - 4);
    const row = Math.floor(y / 12) - 2;
    const isInside = column < 3 && row >= 0 && row < 5;
    const isSet = isInside && bytes.readUInt8(row * 3 + column) % 5 < 3;
    return isSet ? [255, 255, 255] : color;
  });
}

/** A bar chart, to stand for any picture in a comment or a README. */
export function picture(name: string): Buffer<ArrayBuffer> {
  const {bytes, color} = patternOf(name);
  return png(640, 320, (x, y) => {
    const bar = Math.floor(x / 40);
    const top = 40 + bytes.readUInt8(bar) * 0.8;
    const isBar = bar > 0 && bar < 15 && x % 40 >= 6 && x % 40 < 34;
    if (isBar && y > top && y < 280) return color;
    return y % 60 === 40 ? [220, 222, 230] : [246, 247, 251];
  });
}

export const badge = (label: string, value: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="104" height="20" viewBox="0 0 104 20"><rect width="104" height="20" rx="3" fill="#2e9464"/><rect width="48" height="20" rx="3" fill="#555"/><g fill="#fff" font-family="sans-serif" font-size="11" text-anchor="middle"><text x="24" y="14">${label}</text><text x="76" y="14">${value}</text></g></svg>`;
