import {type ReactElement, memo, useContext, useState} from 'react';
import {View, type ViewStyle} from 'react-native';

import {OnlineContext} from 'src/components/OnlineContext';
import {avatarText} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {AvatarPicture} from './AvatarPicture';
import {Text} from './Text';

type Props = {
  name: string;
  url?: string | null;
  size: number;
  square?: boolean;
  style?: ViewStyle;
};

/** Shows the name's first letter until the picture loads, and when offline. */
export const Avatar = memo(function Avatar({
  name,
  url,
  size,
  square,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const isOnline = useContext(OnlineContext);
  const [failedUrl, setFailedUrl] = useState<string>();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (square ? 4 : 2),
  };
  return (
    <View aria-hidden style={[styles.frame, shape, style]}>
      <Text
        variant="label"
        color="accentInk"
        allowFontScaling={false}
        style={avatarText(size)}>
        {name.charAt(0).toUpperCase()}
      </Text>
      {/* A picture that failed is mounted afresh when the connection returns. */}
      {!!url && (isOnline || url !== failedUrl) && (
        <AvatarPicture
          url={url}
          onError={() => setFailedUrl(url)}
          onLoad={() => setFailedUrl(undefined)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.pastel,
  },
}));
