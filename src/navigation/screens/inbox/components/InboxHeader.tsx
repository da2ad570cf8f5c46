import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/labels/Text';
import {TabHeader} from 'src/navigation/components/TabHeader';
import {
  selectIsArriving,
  selectListedCount,
  selectUnreadCount,
} from 'src/redux/inbox/selectors';
import {useAccountSelector} from 'src/redux/store/hooks';
import {BAR_MAX_FONT_SCALE, fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {useMarkAll} from './SweepSheet';

function UnreadCount(): ReactElement | null {
  const styles = useStyles();
  const count = useAccountSelector(selectUnreadCount);
  const hasLoaded = useAccountSelector(state => state.inbox.hasLoaded);
  if (!hasLoaded) return null;
  return (
    <View style={[styles.pill, !count && styles.quiet]}>
      <Text
        testID="unread-count"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        variant="label"
        color={count ? 'onAccent' : 'secondary'}
        style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

export function InboxHeader(): ReactElement {
  const navigation = useNavigation();
  const markAll = useMarkAll();
  const hasRows = useAccountSelector(
    state =>
      state.inboxView.filter !== 'snoozed' && selectListedCount(state) > 0,
  );
  // Until the last page is in, the confirmation would count too few.
  const isArriving = useAccountSelector(selectIsArriving);
  return (
    <TabHeader title="Inbox" beside={<UnreadCount />}>
      <IconButton
        label="Recently cleared"
        icon="time-outline"
        onPress={() => navigation.navigate('History')}
      />
      {hasRows && (
        <Button
          compact
          kind="outline"
          label="Mark all"
          disabled={isArriving}
          onPress={markAll}
        />
      )}
    </TabHeader>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    minWidth: 28,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: 999,
    backgroundColor: colors.accentInk,
  },
  quiet: {backgroundColor: colors.chip},
  count: {
    ...fonts.semibold,
    textAlign: 'center',
    ...fonts.tabular,
  },
}));
