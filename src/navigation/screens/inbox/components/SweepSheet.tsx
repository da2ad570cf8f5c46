import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {SwitchRow} from 'src/components/buttons/SwitchRow';
import {Confirmation} from 'src/components/layout/Confirmation';
import {useSheetHost} from 'src/contexts/SheetHost';
import {describeFilter} from 'src/domain/inbox/filters';
import {whatStays} from 'src/domain/inbox/sweepWords';
import {type Sweep, prepareSweep} from 'src/redux/inbox/sweeps';
import {
  useAccountSelector,
  useAppSelector,
  useSession,
} from 'src/redux/store/hooks';

function SweepSheet({sweep}: {sweep: Sweep}): ReactElement {
  const {close} = useSheetHost();
  const [addsRule, setAddsRule] = useState(false);
  const isComplete = useAccountSelector(state => state.inbox.isComplete);
  const marksDone = useAppSelector(
    state => state.settings.clearAction === 'done',
  );
  const {filter, forMeCount, staying, rule} = sweep;
  const message = [
    filter === 'all' && forMeCount && `That includes ${forMeCount} for you.`,
    whatStays(staying),
    !isComplete &&
      'The list is incomplete, and what has not loaded stays unread.',
    marksDone && 'As you chose in Settings, they are also marked done.',
  ];
  function confirm(): void {
    close();
    sweep.confirm({addsRule});
  }
  return (
    <Confirmation
      message={message.filter(Boolean).join(' ')}
      confirmLabel="Mark all as read"
      onConfirm={confirm}
      onCancel={close}>
      {rule && (
        <SwitchRow
          label="Always clear these"
          detail="You can find them under Recently cleared"
          isOn={addsRule}
          onPress={() => setAddsRule(!addsRule)}
          style={styles.rule}
        />
      )}
    </Confirmation>
  );
}

/** Asks, then clears exactly the rows that the question counted. */
export function useMarkAll(): () => void {
  const {store, app} = useSession();
  const sheets = useSheetHost();
  return () => {
    const sweep = store.dispatch(prepareSweep());
    // Only the whole-inbox call reaches past the limit, and Done has no such call.
    const takesOlder =
      store.getState().inbox.isPastLimit &&
      sweep.filter === 'all' &&
      app.getState().settings.clearAction === 'read';
    const which = takesOlder
      ? 'and all older ones'
      : describeFilter(sweep.filter).noun;
    sheets.open({
      title: ['Mark', sweep.count, which, 'as read?'].filter(Boolean).join(' '),
      body: <SweepSheet sweep={sweep} />,
    });
  };
}

const styles = StyleSheet.create({
  rule: {paddingHorizontal: 0, paddingVertical: 0, borderBottomWidth: 0},
});
