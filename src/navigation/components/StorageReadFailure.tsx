import type {ReactElement} from 'react';

import {Button} from 'src/components/buttons/Button';
import {MessagePage} from 'src/components/layout/MessagePage';
import {readRetried} from 'src/redux/persistence/storageStatusSlice';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';

/** Shown in place of the app while the device will not read its storage. */
export function StorageReadFailure(): ReactElement | null {
  const {app} = useRuntime();
  const hasFailed = useAppSelector(state => state.storageStatus.hasReadFailed);
  if (!hasFailed) return null;
  return (
    <MessagePage
      picture="alert-circle-outline"
      title="Your saved data could not be read"
      subtitle="Nothing has been deleted. Try again, or restart the device.">
      <Button
        compact
        label="Retry"
        onPress={() => app.dispatch(readRetried())}
      />
    </MessagePage>
  );
}
