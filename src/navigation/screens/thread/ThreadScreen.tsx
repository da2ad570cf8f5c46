import type {ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

export function ThreadScreen(): ReactElement {
  return <ScreenHeader title="Thread" />;
}
