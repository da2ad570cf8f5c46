import {deleteAccountRecord} from 'src/apis/backend/accounts';
import {toFailure} from 'src/domain/failure';
import type {AppStore} from 'src/redux/store/appStore';

import {recordDeleted} from './accountsSlice';

/** Deletes removed accounts from the backend. What fails waits for the next call. */
export async function deleteRemovedRecords(app: AppStore): Promise<void> {
  const ids = app.getState().accounts.removedRecordIds ?? [];
  await Promise.all(
    ids.map(async id => {
      const isGone = await deleteAccountRecord(id).then(
        () => true,
        (error: unknown) => toFailure(error).status === 404,
      );
      if (isGone) app.dispatch(recordDeleted(id));
    }),
  );
}
