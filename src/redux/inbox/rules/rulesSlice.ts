import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {type Rule, ruleKey} from 'src/domain/inbox/rules';
import {batchUndone} from 'src/redux/inbox/queue/queueSlice';

type RulesState = {all: Rule[]};

const initialState: RulesState = {all: []};

function remove(state: RulesState, rule: Rule): void {
  state.all = state.all.filter(other => ruleKey(other) !== ruleKey(rule));
}

export const rulesSlice = createSlice({
  name: 'rules',
  initialState,
  reducers: {
    ruleAdded(state, {payload}: PayloadAction<Rule>) {
      remove(state, payload);
      state.all.push(payload);
    },
    ruleRemoved: (state, {payload}: PayloadAction<Rule>) =>
      remove(state, payload),
  },
  extraReducers: builder =>
    builder.addCase(batchUndone, (state, {payload: {addedRule}}) => {
      if (addedRule) remove(state, addedRule);
    }),
});

export const {ruleAdded, ruleRemoved} = rulesSlice.actions;
