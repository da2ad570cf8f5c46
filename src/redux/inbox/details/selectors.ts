import type {Failure} from 'src/domain/failure';
import {currentDetails, issueOrPullOf} from 'src/domain/inbox/notification';
import {
  derive,
  selectInboxRows,
  withoutHidden,
} from 'src/redux/inbox/selectors';
import type {AccountState} from 'src/redux/store/accountStore';

const selectUnasked = derive(
  [
    selectInboxRows,
    state => state.details.byId,
    state => state.detailsLoading.asked,
    state => state.detailsLoading.isRereading,
  ],
  (rows, details, asked, isRereading) =>
    rows.filter(
      row =>
        asked[row.id] !== row.updatedAt &&
        (isRereading || !currentDetails(row, details)) &&
        issueOrPullOf(row),
    ),
);

/** The unread rows whose details have to be asked for. */
export const selectRowsDue = withoutHidden(selectUnasked);

/** The unread rows whose checks need a second query. */
export const selectChecksDue = withoutHidden(
  derive([selectInboxRows, state => state.details.byId], (rows, details) =>
    rows.filter(row => currentDetails(row, details)?.uncheckedPullId),
  ),
);

/** Checks come after all other details, one query at a time. */
export function selectIsDetailsQueryDue(state: AccountState): boolean {
  return (
    selectRowsDue(state).length > 0 ||
    (!state.detailsLoading.runningCount && selectChecksDue(state).length > 0)
  );
}

/** Why some rows are without their details, if that is so. */
export function selectDetailsFailure(state: AccountState): Failure | null {
  const {failure, runningCount} = state.detailsLoading;
  if (!failure) return null;
  return runningCount || selectIsDetailsQueryDue(state) ? failure : null;
}
