import {differenceBy} from 'es-toolkit/array';
import {shallowEqual} from 'react-redux';

import {type Notification, currentDetails} from 'src/domain/inbox/notification';
import {type Rule, ruleFor, ruleKey, ruleName} from 'src/domain/inbox/rules';
import {clearRows} from 'src/redux/inbox/actions';
import {
  derive,
  selectCutoff,
  selectHiddenIds,
  selectUnreadWithHidden,
} from 'src/redux/inbox/selectors';
import type {AccountThunk} from 'src/redux/store/accountStore';

/** A new rule waits while it can be undone, since its own clears cannot be. */
const selectActiveRules = derive(
  [state => state.rules.all, state => state.queue.batches],
  (rules, batches) =>
    differenceBy(
      rules,
      batches.flatMap(({isHeld, addedRule}) => (isHeld && addedRule) || []),
      ruleKey,
    ),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectMatchesWithHidden = derive(
  [
    selectActiveRules,
    selectUnreadWithHidden,
    state => state.details.byId,
    state => state.queue.records,
  ],
  (rules, unread, details, records) =>
    (rules.length ? unread : []).flatMap(row => {
      const {restored = -1, reminder} = records[row.id] ?? {};
      if (restored >= row.updatedAt) return [];
      const rule = ruleFor(rules, row, currentDetails(row, details), reminder);
      return rule ? {rule, row} : [];
    }),
);

/** The unread rows that each rule would clear now. */
export const selectRuleMatches = derive(
  [selectMatchesWithHidden, selectHiddenIds],
  (all, hiddenIds) => {
    const matches = new Map<Rule, Notification[]>();
    for (const {rule, row} of all) {
      if (hiddenIds.has(row.id)) continue;
      if (!matches.has(rule)) matches.set(rule, []);
      matches.get(rule)?.push(row);
    }
    return matches;
  },
);

export const applyRules = (): AccountThunk => (dispatch, getState) => {
  const cutoff = selectCutoff(getState());
  for (const [rule, rows] of selectRuleMatches(getState())) {
    const cause = {kind: 'rule', name: ruleName(rule)} as const;
    dispatch(
      clearRows(rows, {scope: 'repository', cutoff, isHeld: false, cause}),
    );
  }
};
