import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/labels/Text';
import {ruleKey, ruleSentence} from 'src/domain/inbox/rules';
import {ruleRemoved} from 'src/redux/inbox/rules/rulesSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

export function RuleList(): ReactElement {
  const styles = useStyles();
  const dispatch = useAccountDispatch();
  const rules = useAccountSelector(state => state.rules.all);
  return (
    <>
      <Text variant="small" color="secondary" style={styles.note}>
        {rules.length
          ? 'Rules never clear what is for you. What they clear is under Recently cleared.'
          : 'None yet. Turn on "Always clear these" when you mark a filter as read, or long-press a repository in the inbox.'}
      </Text>
      {rules.map(rule => (
        <View key={ruleKey(rule)} style={styles.row}>
          <Text variant="large" style={styles.words}>
            {ruleSentence(rule)}
          </Text>
          <IconButton
            label={`Remove rule: ${ruleSentence(rule)}`}
            icon="trash-outline"
            size={20}
            color="secondary"
            onPress={() => dispatch(ruleRemoved(rule))}
          />
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  note: {paddingHorizontal: GUTTER, paddingVertical: 4},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 5,
    paddingLeft: GUTTER,
    paddingRight: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  words: {flex: 1},
}));
