import {FILTERS, type Filter, isNoiseFilter} from 'src/domain/inbox/filters';
import {type Notification, currentDetails} from 'src/domain/inbox/notification';
import {type Rule, ruleFor, ruleKey, ruleName} from 'src/domain/inbox/rules';
import type {Staying} from 'src/domain/inbox/sweepWords';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

import {clearRows} from './actions';
import {ruleAdded} from './rules/rulesSlice';
import {
  selectCutoff,
  selectFilterCounts,
  selectIsForMe,
  selectListed,
  selectReminders,
  selectUnread,
} from './selectors';
import {filterChosen} from './viewSlice';

const countForMe = (state: AccountState, rows: Notification[]): number =>
  rows.filter(row => selectIsForMe(state, row)).length;

const selectHasRule = (state: AccountState, rule: Rule): boolean =>
  state.rules.all.some(other => ruleKey(other) === ruleKey(rule));

/** Clears a card's rows, in one call where that spares the repository's others. */
export const clearCard =
  (rows: Notification[]): AccountThunk =>
  (dispatch, getState) => {
    const name = rows[0]?.repo || 'Other';
    const forMe = countForMe(getState(), rows);
    dispatch(
      clearRows(rows, {
        scope: 'repository',
        cutoff: selectCutoff(getState()),
        label: `${rows.length} in ${name}, ${forMe || 'none'} for you`,
        cause: {kind: 'sweep', name},
      }),
    );
  };

/** Adds a rule, and clears what it matches now behind one "Undo". Gives how many. */
export const addRule =
  (rule: Rule): AccountThunk<number> =>
  (dispatch, getState) => {
    const state = getState();
    const reminders = selectReminders(state);
    // The user asks for it, so this also takes rows whose clear they undid.
    const rows = selectUnread(state).filter(row =>
      ruleFor(
        [rule],
        row,
        currentDetails(row, state.details.byId),
        reminders[row.id],
      ),
    );
    const name = ruleName(rule);
    dispatch(
      clearRows(rows, {
        scope: 'repository',
        cutoff: selectCutoff(state),
        label: `${rows.length} by the new rule: ${name}`,
        cause: {kind: 'rule', name},
        addedRule: selectHasRule(state, rule) ? undefined : rule,
      }),
    );
    dispatch(ruleAdded(rule));
    return rows.length;
  };

export type Sweep = {
  filter: Filter;
  count: number;
  /** How many of those are for the user. */
  forMeCount: number;
  staying: Staying;
  /** The rule that would clear such rows from now on, unless there is one already. */
  rule?: Rule;
  confirm(options?: {addsRule?: boolean}): void;
};

/** Fixes what "Mark all" will clear, so that it is what the question counted. */
export const prepareSweep = (): AccountThunk<Sweep> => (dispatch, getState) => {
  const state = getState();
  const {filter} = state.inboxView;
  // "Mark all" spares snoozed rows under every filter.
  const rows = filter === 'snoozed' ? [] : selectListed(state);
  const counts = selectFilterCounts(state);
  const forMeCount = countForMe(state, rows);
  const forMe = counts.forMe - forMeCount;
  const rule =
    isNoiseFilter(filter) && !selectHasRule(state, {filter})
      ? {filter}
      : undefined;
  const cutoff = selectCutoff(state);
  return {
    filter,
    count: rows.length,
    forMeCount,
    staying: {
      forMe,
      others: counts.all - rows.length - forMe,
      snoozed: counts.snoozed,
    },
    rule,
    confirm({addsRule} = {}) {
      const addedRule = addsRule ? rule : undefined;
      const scope = filter === 'all' ? 'inbox' : 'repository';
      const cause = {
        kind: 'sweep',
        name: filter === 'all' ? 'Mark all' : FILTERS[filter].name,
      } as const;
      // All that is left is for the user, so show it.
      const leftFilter = filter === 'everythingElse' ? filter : undefined;
      dispatch(clearRows(rows, {scope, cutoff, cause, addedRule, leftFilter}));
      if (addedRule) dispatch(ruleAdded(addedRule));
      if (leftFilter) dispatch(filterChosen('all'));
    },
  };
};
