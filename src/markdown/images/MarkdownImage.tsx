import {Image} from 'expo-image';
import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {dark} from 'src/theme/colors';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles, useColors} from 'src/theme/useColors';

import type {ImageSource} from '../layout/nodes';
import {useCell} from '../views/CellContext';
import {ImageViewer} from './ImageViewer';
import {imageBox} from './imageBox';
import {type ImageRoute, imageRoute} from './imageRoute';
import {useImageAddress} from './useImageAddress';

const BADGE_SLOP = {top: 12, bottom: 12};

export function MarkdownImage({
  image,
}: {
  image: ImageSource;
}): ReactElement | null {
  const {options} = useCell();
  const [scheme, other] =
    useColors() === dark
      ? (['dark', 'light'] as const)
      : (['light', 'dark'] as const);
  const src = image[scheme] ?? image.src;
  const route = useMemo(() => imageRoute(src, options), [src, options]);
  if (src.endsWith(`#gh-${other}-mode-only`)) return null;
  if (!route)
    return (
      <Text testID="image" color="secondary">
        {image.alt}
      </Text>
    );
  return <RoutedImage key={route.url} image={image} route={route} />;
}

function RoutedImage({
  image,
  route,
}: {
  image: ImageSource;
  route: ImageRoute;
}): ReactElement {
  const styles = useStyles();
  const {options, openHref} = useCell();
  const {state, size, allow, onLoad, onError} = useImageAddress(route, options);
  const [enlarged, setEnlarged] = useState(false);
  const name = image.alt.trim() || 'Image';
  const link = image.href === image.src ? undefined : image.href;

  if (state.status === 'waiting' || state.status === 'failed') {
    const waiting = state.status === 'waiting';
    const hint = waiting
      ? `Tap to load from ${new URL(route.url).host}`
      : 'Could not load. Tap to open';
    return (
      <Touchable
        testID="image"
        label={`${name}. ${hint}`}
        onPress={waiting ? allow : () => openHref(link ?? route.url)}
        style={styles.standIn}>
        <Icon name="image-outline" size={18} color="secondary" />
        <View style={styles.words}>
          <Text variant="small" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        </View>
      </Touchable>
    );
  }

  const {width, aspectRatio} = imageBox(image, size);
  // Cached by its original address, since a signed address changes.
  const source =
    state.status === 'ready'
      ? {uri: state.address, cacheKey: route.url}
      : undefined;
  const enlarge = (): void => setEnlarged(true);
  return (
    <>
      <Touchable
        testID="image"
        label={name}
        role={link ? 'link' : 'button'}
        hitSlop={BADGE_SLOP}
        onPress={link ? () => openHref(link) : enlarge}
        onLongPress={enlarge}
        accessibilityActions={[{name: 'longpress', label: 'Show full screen'}]}
        onAccessibilityAction={enlarge}
        style={[styles.frame, {width}, !size && styles.loading]}>
        <Image
          source={source}
          accessibilityLabel={name}
          // Android would report the size that it shrank the picture to.
          contentFit={size ? 'contain' : 'none'}
          onLoad={event => onLoad(event.source)}
          onError={onError}
          style={[styles.image, {aspectRatio}]}
        />
      </Touchable>
      {enlarged && source && (
        <ImageViewer
          source={source}
          name={name}
          aspectRatio={aspectRatio}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {maxWidth: '100%', marginRight: 4},
  loading: {backgroundColor: colors.code, borderRadius: 4},
  image: {width: '100%'},
  standIn: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    marginRight: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.code,
  },
  words: {flexShrink: 1},
}));
