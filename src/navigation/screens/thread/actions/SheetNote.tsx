import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AlertText} from 'src/components/indicators/AlertText';
import {useIsOnline} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

/** Why a sheet's write failed, or why it is disabled. */
export function SheetNote({
  error,
}: {
  error?: string | null;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline && !error) return null;
  return (
    <AlertText
      variant="small"
      color={error ? 'danger' : 'secondary'}
      style={styles.note}>
      {error ?? 'You are offline. Changes need a connection.'}
    </AlertText>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: GUTTER, paddingVertical: 8},
});
