import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {MenuRow} from 'src/components/buttons/MenuRow';
import {AlertText} from 'src/components/indicators/AlertText';
import {Field} from 'src/components/inputs/Field';
import {SheetInput} from 'src/components/inputs/SheetInput';
import {Text} from 'src/components/labels/Text';
import {toFailure} from 'src/domain/failure';
import {
  MERGE_BLOCKERS,
  type MergeMethod,
  type Mergeability,
  findMergeBlocker,
  findMergeWarning,
} from 'src/domain/manage/merging';
import type {PullThread} from 'src/domain/thread/types';
import {mergePull} from 'src/redux/manage/writesApi';
import {useIsOnline} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

import {ChoiceMark} from './ChoiceMark';
import {SheetNote} from './SheetNote';
import {useSheetMutation} from './useSheetMutation';

const WORDS: Record<MergeMethod, {label: string; detail: string}> = {
  merge: {label: 'Merge commit', detail: 'Keeps every commit, and adds one'},
  squash: {label: 'Squash', detail: 'Combines the commits into one'},
  rebase: {label: 'Rebase', detail: 'Replays each commit on the base branch'},
};

type Props = {thread: PullThread; options: Mergeability; isChecking: boolean};

export function MergeForm({thread, options, isChecking}: Props): ReactElement {
  const {type, repo, number, pull} = thread;
  const {headOid, headRef, baseRef} = pull;
  const isOnline = useIsOnline();
  const mutation = mergePull.useMutation();
  const {run, isBusy, error} = useSheetMutation(mutation);
  // A 409 says that the head has moved, even while reads still lag behind.
  const hasMoved = toFailure(mutation[1].error).status === 409;
  const blocker = hasMoved ? 'moved' : findMergeBlocker(options, pull);
  const note = blocker
    ? MERGE_BLOCKERS[blocker]
    : findMergeWarning(options, pull.checks?.state);
  const [method, setMethod] = useState(options.defaultMethod);
  // Until the user types, the title follows the method.
  const [typed, setTyped] = useState<string | null>(null);
  const usualTitle = options.titles[method];
  const title = typed ?? usualTitle ?? '';

  return (
    <>
      <Text variant="small" color="secondary" style={styles.summary}>
        {`${headRef} at ${headOid.slice(0, 7)} into ${baseRef}`}
      </Text>
      <View role="radiogroup" aria-label="Merge method">
        {options.methods.map(one => (
          <MenuRow
            key={one}
            {...WORDS[one]}
            role="radio"
            aria-checked={one === method}
            trailing={<ChoiceMark isSingle isOn={one === method} />}
            onPress={() => setMethod(one)}
          />
        ))}
      </View>
      {usualTitle !== undefined && (
        <View style={styles.field}>
          <Field
            label="Commit title"
            input={SheetInput}
            value={title}
            placeholder={usualTitle}
            returnKeyType="done"
            onChangeText={setTyped}
          />
        </View>
      )}
      <View style={styles.foot}>
        <SheetNote error={error} />
        {note && (
          <AlertText variant="small" color="warning" style={styles.summary}>
            {note}
          </AlertText>
        )}
        <Button
          label="Confirm merge"
          busy={isBusy}
          disabled={!isOnline || isChecking || !!blocker}
          style={styles.confirm}
          onPress={() =>
            void run({
              subject: {type, repo, number},
              method,
              title,
              headOid,
              baseRef,
            })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: GUTTER, paddingBottom: 4},
  field: {paddingHorizontal: GUTTER, paddingTop: GUTTER},
  foot: {paddingTop: 8},
  confirm: {marginHorizontal: GUTTER, marginTop: 8},
});
