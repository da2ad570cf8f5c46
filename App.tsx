import type {ReactElement} from 'react';

import {loadIcons} from 'src/components/labels/Icon';
import {Root} from 'src/navigation/Root';
import {sharedRuntime} from 'src/redux/runtime/sharedRuntime';

loadIcons();

export function App(): ReactElement {
  return <Root runtime={sharedRuntime()} />;
}
