import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import type {Comment} from 'src/domain/thread/types';
import {counted} from 'src/domain/wording';
import {plainWords} from 'src/markdown/parse/find';
import {TOUCH_TARGET} from 'src/theme/metrics';

import {useRowContext} from './RowContext';
import {useBubbleStyles} from './bubble';

const EXCERPT_LENGTH = 300;

type Props = {
  foldKey: string;
  count: number;
  isFolded: boolean;
  first?: Comment;
};

/** Folds what was read in a run of replies, so that its new reply is on screen. */
export function EarlierRepliesRow({
  foldKey,
  count,
  isFolded,
  first,
}: Props): ReactElement {
  const bubble = useBubbleStyles();
  const {setOpen} = useRowContext();
  const label = first
    ? counted(count, 'earlier comment')
    : `${count} earlier ${count === 1 ? 'reply' : 'replies'}`;
  const quoted = isFolded && first?.hiddenReason === undefined && first;
  return (
    <View style={[bubble.part, first && [bubble.top, bubble.bottom]]}>
      {quoted && (
        <Text variant="small" numberOfLines={2} style={styles.excerpt}>
          {`${quoted.author.login}: ${plainWords(quoted.body.slice(0, EXCERPT_LENGTH)).replace(/\s+/g, ' ')}`}
        </Text>
      )}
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
  excerpt: {paddingTop: 10},
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
  },
});
