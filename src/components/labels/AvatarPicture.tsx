import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

export type AvatarPictureProps = {
  url: string;
  onLoad: () => void;
  onError: () => void;
};

export function AvatarPicture({
  url,
  ...events
}: AvatarPictureProps): ReactElement {
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...events}
    />
  );
}
