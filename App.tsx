import type {ReactElement} from 'react';

import {Root} from 'src/navigation/Root';
import {sharedRuntime} from 'src/redux/sharedRuntime';

export function App(): ReactElement {
  return <Root runtime={sharedRuntime()} />;
}
