import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import {toFailure} from 'src/domain/failure';
import {isNoiseFilter} from 'src/domain/inbox/filters';
import {type Rule, ruleSentence} from 'src/domain/inbox/rules';
import {unwatch} from 'src/redux/inbox/rules/unwatchApi';
import {addRule} from 'src/redux/inbox/sweeps';
import {
  useAccountDispatch,
  useAccountSelector,
  useIsOnline,
} from 'src/redux/store/hooks';

/** What a long press on a repository's header offers. */
export function CardMenu({repo}: {repo: string}): ReactElement {
  const dispatch = useAccountDispatch();
  const sheets = useSheetHost();
  const toast = useToast();
  const isOnline = useIsOnline();
  const filter = useAccountSelector(state => state.inboxView.filter);
  const rule: Rule = {
    filter: isNoiseFilter(filter) ? filter : 'everythingElse',
    repo,
  };

  function alwaysClear(): void {
    sheets.close();
    // With rows to clear, the "Undo" toast says it instead.
    if (!dispatch(addRule(rule))) toast(`Rule added: ${ruleSentence(rule)}`);
  }

  async function stopWatching(): Promise<void> {
    sheets.close();
    const {error} = await dispatch(unwatch.initiate(repo));
    toast(
      error
        ? `Could not unwatch ${repo}. ${toFailure(error).message}`
        : `You no longer watch ${repo}`,
    );
  }

  return (
    <>
      <MenuRow
        label="Always clear these"
        detail={`${ruleSentence(rule)}, now and as it arrives`}
        icon="checkmark-done"
        onPress={alwaysClear}
      />
      <MenuRow
        label="Unwatch"
        detail="GitHub then notifies you only when you take part or are mentioned"
        icon="eye-off-outline"
        disabled={!isOnline}
        onPress={() => void stopWatching()}
      />
    </>
  );
}
