import type {ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

export function BookmarksScreen(): ReactElement {
  return <ScreenHeader title="Bookmarks" />;
}
