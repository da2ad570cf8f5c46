import {Image, type ImageSource} from 'expo-image';
import type {ReactElement} from 'react';
import {Modal, StyleSheet, View, useWindowDimensions} from 'react-native';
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
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'src/components/buttons/IconButton';
import {themedStyles} from 'src/theme/useColors';

const MAX_ZOOM = 8;
const STEP_ZOOM = 3;

type Props = {source: ImageSource; name: string; onClose: () => void};

/** An image on the whole screen, to pinch and drag. */
export function ImageViewer({source, name, onClose}: Props): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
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
      aria-label={name}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.page}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[StyleSheet.absoluteFill, moved]}>
            <Image
              source={source}
              accessibilityLabel={name}
              contentFit="contain"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </GestureDetector>
        <View style={[styles.buttons, {top: top + 8}]}>
          <IconButton
            label="Zoom"
            icon="search"
            size={20}
            onPress={() => toggleZoom()}
          />
          <IconButton label="Close image" icon="close" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
  buttons: {
    position: 'absolute',
    right: 12,
    flexDirection: 'row',
    borderRadius: 22,
    backgroundColor: colors.field,
  },
}));
