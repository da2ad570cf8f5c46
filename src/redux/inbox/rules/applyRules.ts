import {type Notification, currentDetails} from 'src/domain/inbox/notification';
import {type Rule, ruleFor, ruleName} from 'src/domain/inbox/rules';
import {clearRows} from 'src/redux/inbox/actions';
import {derive, selectCutoff, selectUnread} from 'src/redux/inbox/selectors';
import type {AccountThunk} from 'src/redux/store/accountStore';

/** The unread rows that each rule would clear now. */
export const selectRuleMatches = derive(
  [
    state => state.rules.all,
    selectUnread,
    state => state.details.byId,
    state => state.queue.records,
  ],
  (rules, unread, details, records) => {
    const matches = new Map<Rule, Notification[]>();
    for (const row of rules.length ? unread : []) {
      const rule = ruleFor(
        rules,
        row,
        currentDetails(row, details),
        records[row.id],
      );
      if (!rule) continue;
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
