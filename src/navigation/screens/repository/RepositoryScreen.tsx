import type {ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

export function RepositoryScreen(): ReactElement {
  return <ScreenHeader title="Repository" />;
}
