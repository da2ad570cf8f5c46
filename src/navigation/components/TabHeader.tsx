import type {ComponentProps, ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

import {AccountButton} from './AccountButton';

/** A tab's header, ending in the avatar that opens the account switcher. */
export function TabHeader({
  children,
  ...rest
}: ComponentProps<typeof ScreenHeader>): ReactElement {
  return (
    <ScreenHeader {...rest}>
      {children}
      <AccountButton />
    </ScreenHeader>
  );
}
