import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TAB_BAR_HEIGHT} from 'src/theme/metrics';

/** The tab bar floats over a tab's content, which must end this far up. */
export function useTabBarInset(): number {
  return TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
}
