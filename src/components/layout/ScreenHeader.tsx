import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from 'src/components/labels/Text';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';

type Props = {title: string; beside?: ReactNode; children?: ReactNode};

/** The header of a tab: a left title, and `children` at the right. */
export function ScreenHeader({title, beside, children}: Props): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + 12}]}>
      <View style={styles.group}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {beside}
      </View>
      <View style={[styles.group, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
  },
  // Its controls bring their own padding, and must fit beside the title at 320 wide.
  end: {marginLeft: 'auto', gap: 2},
});
