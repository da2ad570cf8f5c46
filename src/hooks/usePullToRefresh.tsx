import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {useColors} from 'src/theme/useColors';

/** A list's `refreshControl`, which spins only for a refresh the user asked for. */
export function usePullToRefresh(reload: () => unknown): {
  control: ReactElement<RefreshControlProps>;
  isRefreshing: boolean;
  refresh: () => Promise<void>;
} {
  const {accent} = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useLatestCallback(async (): Promise<void> => {
    setIsRefreshing(true);
    await reload();
    setIsRefreshing(false);
  });
  const control = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
    />
  );
  return {control, isRefreshing, refresh};
}
