import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';

import {useRowContext} from './RowContext';
import {useBubbleStyles} from './bubble';

type Props = {foldKey: string; count: number; isFolded: boolean};

/** Folds what was read in a review thread, so that its new reply is on screen. */
export function EarlierRepliesRow({
  foldKey,
  count,
  isFolded,
}: Props): ReactElement {
  const bubble = useBubbleStyles();
  const {setOpen} = useRowContext();
  const label = `${count} earlier ${count === 1 ? 'reply' : 'replies'}`;
  return (
    <View style={bubble.part}>
      <Touchable
        label={label}
        aria-expanded={!isFolded}
        onPress={() => setOpen(foldKey, isFolded)}
        style={styles.toggle}>
        <Icon
          name={isFolded ? 'chevron-forward' : 'chevron-down'}
          size={14}
          color="secondary"
        />
        <Text variant="small" color="secondary">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
  },
});
