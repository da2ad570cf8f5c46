import type {ReactElement} from 'react';
import {View} from 'react-native';

import {selectProgress} from 'src/redux/inbox/queue/selectors';
import {useAccountSelector} from 'src/redux/store/hooks';
import {themedStyles} from 'src/theme/useColors';

/** A thin line for the whole queue. Its room is always there, so no row moves. */
export function SendingProgress(): ReactElement {
  const styles = useStyles();
  const {sent, total} = useAccountSelector(selectProgress);
  const isOnline = useAccountSelector(state => state.presence.isOnline);
  if (total < 2 || !isOnline) return <View style={styles.room} />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sending to GitHub"
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={sent}
      style={[styles.room, styles.track]}>
      <View style={[styles.fill, {width: `${(100 * sent) / total}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  room: {height: 2},
  track: {backgroundColor: colors.border},
  fill: {flex: 1, minWidth: 8, backgroundColor: colors.accent},
}));
