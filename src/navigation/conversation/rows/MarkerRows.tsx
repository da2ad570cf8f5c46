import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/labels/Text';
import {nestingComments} from 'src/domain/thread/replies';
import {ThreadDetails} from 'src/navigation/conversation/ThreadDetails';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {useRowContext} from './RowContext';

export function DetailsRow(): ReactElement {
  const {subject, jumpTo} = useRowContext();
  const thread = useAccountSelector(state => selectThread(state, subject));
  const styles = useStyles();
  const answer = thread && nestingComments(thread).find(one => one.isAnswer);
  return (
    <View style={styles.details}>
      {thread && <ThreadDetails thread={thread} />}
      {answer && (
        <Button
          compact
          kind="link"
          label={`Go to ${answer.author.login}'s answer`}
          style={styles.answer}
          onPress={() => jumpTo(answer.id)}
        />
      )}
    </View>
  );
}

type DividerProps = {count: number; isAtLeast: boolean};

export function DividerRow({count, isAtLeast}: DividerProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="new-divider" style={styles.divider}>
      <View style={styles.rule} />
      <Text role="heading" variant="label" color="accentInk">
        {`${count}${isAtLeast ? '+' : ''} new`}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  details: {paddingHorizontal: GUTTER, paddingBottom: 7},
  answer: {alignSelf: 'flex-start', paddingHorizontal: 0},
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  rule: {flex: 1, height: 1, backgroundColor: colors.accent},
}));
