import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/labels/Text';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {STILL_ON_TAP} from './stillOnTap';
import {useDismissKey} from './useDismissKey';

export type SheetContent = {
  title: string;
  body: ReactNode;
  /** For a body that holds its own list. Otherwise the sheet fits its body. */
  isTall?: boolean;
};

const TALL = ['88%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Backdrop"
    />
  );
}

// The library's own background and handle have the accessibility role of a
// slider.
function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

export function Sheet({
  title,
  body,
  isTall = false,
  onClose,
}: SheetContent & {onClose: () => void}): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  useDismissKey(onClose);
  const content = (
    <View style={[isTall && styles.tall, {paddingBottom: bottom + GUTTER}]}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={3}
          style={styles.title}>
          {title}
        </Text>
        <IconButton
          label="Dismiss"
          icon="close"
          color="secondary"
          onPress={onClose}
        />
      </View>
      {body}
    </View>
  );
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      <BottomSheet
        enablePanDownToClose
        enableDynamicSizing={!isTall}
        enableContentPanningGesture={!isTall}
        snapPoints={isTall ? TALL : undefined}
        topInset={top + 32}
        keyboardBlurBehavior="restore"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}>
        {isTall ? (
          content
        ) : (
          <BottomSheetScrollView
            {...STILL_ON_TAP}
            keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  background: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  grip: {height: 12, alignItems: 'center'},
  handle: {
    top: -14,
    width: 50,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.handle,
  },
  tall: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  title: {flex: 1, paddingVertical: 6},
}));
