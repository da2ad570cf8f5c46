import type {ReactElement, ReactNode} from 'react';

import {OnlineContext} from 'src/components/OnlineContext';
import {useAccountSelector, useIsOnline} from 'src/redux/store/hooks';

export function OnlineProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const hasNetwork = useIsOnline();
  const isReachable = useAccountSelector(state => state.connection.isReachable);
  return (
    <OnlineContext value={hasNetwork && isReachable}>{children}</OnlineContext>
  );
}
