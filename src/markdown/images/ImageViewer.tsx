import {Image, type ImageSource} from 'expo-image';
import type {ReactElement} from 'react';
import {
  Modal,
  Platform,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {IconButton} from 'src/components/buttons/IconButton';
import {themedStyles} from 'src/theme/useColors';

const MAX_ZOOM = 8;
const STEP_ZOOM = 3;

type Props = {
  source: ImageSource;
  name: string;
  aspectRatio: number;
  onClose: () => void;
};

/** An image on the whole screen, to pinch and drag. */
export function ImageViewer({
  source,
  name,
  aspectRatio,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function toggleZoom(): void {
    'worklet';
    zoom.set(withTiming(zoom.get() > 1 ? 1 : STEP_ZOOM));
  }
  function onScreen(offset: number, side: number): number {
    'worklet';
    const room = (side * (zoom.get() - 1)) / 2;
    return clamp(offset, -room, room);
  }
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange}) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
    }),
    Gesture.Pan().onChange(({changeX, changeY}) => {
      x.set(onScreen(x.get() + changeX, width));
      y.set(onScreen(y.get() + changeY, height));
    }),
    Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom),
  );
  const moved = useAnimatedStyle(() => {
    const scale = zoom.get();
    return {
      transform: [
        {translateX: onScreen(x.get(), width)},
        {translateY: onScreen(y.get(), height)},
        {scale},
      ],
    };
  });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={name}
      onRequestClose={onClose}>
      {/* The app's own insets leave out a notch at the side. */}
      <SafeAreaProvider>
        <GestureHandlerRootView
          style={styles.page}
          onAccessibilityEscape={onClose}>
          <GestureDetector gesture={gesture}>
            <Animated.View
              style={[StyleSheet.absoluteFill, styles.centered, moved]}>
              <Image
                source={source}
                accessibilityLabel={name}
                // Each keeps every pixel for zooming. Android crashes on a huge
                // picture unless it may shrink it, which "fill" does only then.
                contentFit="fill"
                allowDownscaling={Platform.OS === 'android'}
                style={{
                  width: Math.min(width, height * aspectRatio),
                  aspectRatio,
                }}
              />
            </Animated.View>
          </GestureDetector>
          <SafeAreaView edges={['top', 'right']} style={styles.corner}>
            <View style={styles.buttons}>
              <IconButton
                label="Zoom"
                icon="search"
                size={20}
                onPress={() => toggleZoom()}
              />
              <IconButton label="Close image" icon="close" onPress={onClose} />
            </View>
          </SafeAreaView>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
  centered: {alignItems: 'center', justifyContent: 'center'},
  corner: {position: 'absolute', top: 0, right: 0},
  buttons: {
    marginTop: 8,
    marginRight: 12,
    flexDirection: 'row',
    borderRadius: 22,
    backgroundColor: colors.field,
  },
}));
