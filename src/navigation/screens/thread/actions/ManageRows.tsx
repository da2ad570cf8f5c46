import {type ReactElement, useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {MenuRow} from 'src/components/buttons/MenuRow';
import type {IconName} from 'src/components/labels/Icon';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import {reviewOf} from 'src/domain/composer/allowedTargets';
import {type PickerKind, chosenIn} from 'src/domain/manage/choices';
import {type StateAction, canDo} from 'src/domain/manage/rights';
import {refOf} from 'src/domain/subject';
import {SUBJECT_TYPES} from 'src/domain/subjectTypes';
import type {Thread} from 'src/domain/thread/types';
import {ComposeRow} from 'src/navigation/screens/composer/entries/ComposeRows';
import {changeState} from 'src/redux/manage/writesApi';
import {useIsOnline} from 'src/redux/store/hooks';
import {useColors} from 'src/theme/useColors';

import {MergeSheet} from './MergeSheet';
import {PickerSheet} from './PickerSheet';
import {SheetNote} from './SheetNote';
import {PICKERS} from './pickerLook';
import {useSheetMutation} from './useSheetMutation';

const STATE_ACTIONS: Record<
  StateAction,
  {verb: string; done: string; icon: IconName}
> = {
  close: {verb: 'Close', done: 'Closed', icon: 'close-circle-outline'},
  reopen: {verb: 'Reopen', done: 'Reopened', icon: 'refresh-outline'},
  lock: {verb: 'Lock', done: 'Locked', icon: 'lock-closed-outline'},
  unlock: {verb: 'Unlock', done: 'Unlocked', icon: 'lock-open-outline'},
};

/** The rows of the Actions sheet that write, each only with the right to. */
export function ManageRows({thread}: {thread: Thread}): ReactElement {
  const sheets = useSheetHost();
  const toast = useToast();
  const {accent} = useColors();
  const {run, isBusy, error, lastArg} = useSheetMutation(
    changeState.useMutation(),
  );
  // A push that arrives behind the sheet has not been seen.
  const [review] = useState(() =>
    thread.type === 'PullRequest' ? reviewOf(thread) : null,
  );
  const disabled = !useIsOnline() || isBusy;
  const kinds = (Object.keys(PICKERS) as PickerKind[]).filter(kind =>
    canDo(thread, kind),
  );
  const stateActions = (Object.keys(STATE_ACTIONS) as StateAction[]).filter(
    action => canDo(thread, action),
  );

  function nounFor(action: StateAction): string {
    if (action === 'lock' || action === 'unlock') return 'conversation';
    return SUBJECT_TYPES[thread.type].name.toLowerCase();
  }
  async function apply(action: StateAction): Promise<void> {
    if (await run({subject: refOf(thread), action}))
      toast(STATE_ACTIONS[action].done);
  }
  return (
    <>
      <SheetNote error={error} />
      <ComposeRow
        label="Review"
        icon="checkmark-circle-outline"
        target={review}
      />
      {thread.type === 'PullRequest' && canDo(thread, 'merge') && (
        <MenuRow
          label="Merge"
          icon="git-merge-outline"
          disabled={disabled}
          onPress={() =>
            sheets.open({
              title: 'Merge pull request',
              body: <MergeSheet thread={thread} />,
            })
          }
        />
      )}
      {kinds.map(kind => {
        const {title, icon} = PICKERS[kind];
        const names = chosenIn(thread, kind).map(({name}) => name);
        const body = <PickerSheet thread={thread} kind={kind} />;
        return (
          <MenuRow
            key={kind}
            label={title}
            icon={icon}
            detail={names.join(', ')}
            disabled={disabled}
            onPress={() => sheets.open({title, body, isTall: true})}
          />
        );
      })}
      {stateActions.map(action => (
        <MenuRow
          key={action}
          label={`${STATE_ACTIONS[action].verb} ${nounFor(action)}`}
          icon={STATE_ACTIONS[action].icon}
          trailing={
            isBusy &&
            lastArg?.action === action && (
              <ActivityIndicator aria-hidden color={accent} />
            )
          }
          disabled={disabled}
          onPress={() => void apply(action)}
        />
      ))}
    </>
  );
}
