import type {ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

export function SettingsScreen(): ReactElement {
  return <ScreenHeader title="Settings" />;
}
