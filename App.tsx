import type {ReactElement} from 'react';

import {loadIcons} from 'src/components/labels/Icon';
import {useInstanceStatus} from 'src/device/singleInstance';
import {OtherTabPage} from 'src/navigation/OtherTabPage';
import {Root} from 'src/navigation/Root';
import {sharedRuntime} from 'src/redux/runtime/sharedRuntime';

loadIcons();

export function App(): ReactElement | null {
  const status = useInstanceStatus();
  if (status === 'checking') return null;
  if (status === 'waiting') return <OtherTabPage />;
  return <Root runtime={sharedRuntime()} />;
}
