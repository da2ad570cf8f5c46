import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from 'src/components/buttons/Button';
import type {ComposerTarget} from 'src/domain/composer/target';
import {ReviewButton} from 'src/navigation/screens/composer/entries/ReviewButton';

const MARGIN = 12;

type Props = {
  threadCount: number;
  review: ComposerTarget | null;
  onNextThread(): void;
};

/** The row of buttons under a diff. */
export function DiffBar({
  threadCount,
  review,
  onNextThread,
}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingBottom: bottom}]}>
      {threadCount > 0 && (
        <Button
          kind="outline"
          label={`Next thread · ${threadCount}`}
          onPress={onNextThread}
          style={styles.next}
        />
      )}
      <ReviewButton target={review} style={styles.review} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: MARGIN,
  },
  review: {marginVertical: MARGIN},
  next: {flex: 1, marginVertical: MARGIN},
});
