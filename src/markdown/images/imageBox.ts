import type {DimensionValue} from 'react-native';

import type {ImageSource} from '../layout/nodes';
import type {Size} from './useImageAddress';

const BADGE = /badge|shields\.io|\.svg(?:$|[?#])/i;
const BADGE_SIZE = {width: 90, height: 20};
const SCREENSHOT_SIZE = {width: 640, height: 360};

const pixels = (value?: string): number | undefined =>
  /^\s*[\d.]+(?:px)?\s*$/.test(value ?? '')
    ? Number.parseFloat(value!) || undefined
    : undefined;

/**
 * An image's size: the width that the author asked for, with the image's own
 * aspect ratio.
 */
export function imageBox(
  image: ImageSource,
  natural?: Size,
): {width: DimensionValue; aspectRatio: number} {
  const [width, height] = [pixels(image.width), pixels(image.height)];
  const guess = BADGE.test(image.src) && !width ? BADGE_SIZE : SCREENSHOT_SIZE;
  const shape = natural ?? (width && height ? {width, height} : guess);
  const aspectRatio = shape.width / shape.height;
  const percent = Number(/^(\d+)%$/.exec(image.width ?? '')?.[1]);
  if (percent) return {width: `${percent}%`, aspectRatio};
  return {
    width: width ?? (height ? height * aspectRatio : shape.width),
    aspectRatio,
  };
}
