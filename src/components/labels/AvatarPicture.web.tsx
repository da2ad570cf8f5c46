import type {ReactElement} from 'react';

import type {AvatarPictureProps} from './AvatarPicture';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** In a browser, expo-image renders each picture three times, for its fades. */
export function AvatarPicture({
  url,
  ...events
}: AvatarPictureProps): ReactElement {
  // The key keeps a recycled row from showing the previous picture.
  return <img key={url} src={url} alt="" style={FILL} {...events} />;
}
