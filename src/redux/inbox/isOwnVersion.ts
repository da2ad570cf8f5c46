import {fetchActivity} from 'src/apis/github/inbox/activity';
import {isUnanswered, toFailure} from 'src/domain/failure';
import type {Notification} from 'src/domain/inbox/notification';
import {isOwnActivityOnly} from 'src/domain/inbox/ownActivity';
import type {AccountThunk} from 'src/redux/store/accountStore';

/** Whether only the user has been active since a version. Throws if no answer came. */
export const isOwnVersion =
  (row: Notification, since: number): AccountThunk<Promise<boolean>> =>
  async (_dispatch, _getState, {github}) => {
    const activity = await fetchActivity(github, row, since).catch(
      (error: unknown) => {
        if (isUnanswered(toFailure(error))) throw error;
        // If GitHub will not say whose it is, the user must see it.
        return null;
      },
    );
    return !!activity && isOwnActivityOnly(activity, since, row);
  };
