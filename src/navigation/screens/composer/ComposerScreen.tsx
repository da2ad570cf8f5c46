import type {ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

export function ComposerScreen(): ReactElement {
  return <ScreenHeader title="Composer" />;
}
