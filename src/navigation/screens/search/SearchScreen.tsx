import type {ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

export function SearchScreen(): ReactElement {
  return <ScreenHeader title="Search" />;
}
