import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {ThreadDetails} from 'src/navigation/conversation/ThreadDetails';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {useRowContext} from './RowContext';

export function DetailsRow(): ReactElement {
  const {subject} = useRowContext();
  const thread = useAccountSelector(state => selectThread(state, subject));
  return (
    <View style={useStyles().details}>
      {thread && <ThreadDetails thread={thread} />}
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
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  rule: {flex: 1, height: 1, backgroundColor: colors.accent},
}));
