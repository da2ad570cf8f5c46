import {unionBy} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {SearchField} from 'src/components/inputs/SearchField';
import {SheetInput} from 'src/components/inputs/SheetInput';
import {
  type Choice,
  MAX_CHOSEN,
  type PickerKind,
  changeBetween,
  choicesIn,
  chosenIn,
  isAmong,
  searchTextFor,
  toggled,
} from 'src/domain/manage/choices';
import {refOf} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';
import {useDebounced} from 'src/hooks/useDebounced';
import {QueryList} from 'src/navigation/components/QueryList';
import {useChoicesInfiniteQuery} from 'src/redux/manage/choicesApi';
import {saveChoices} from 'src/redux/manage/writesApi';
import {useIsOnline, useSession} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';
import {GUTTER} from 'src/theme/metrics';

import {ChoiceRow} from './ChoiceRow';
import {SheetNote} from './SheetNote';
import {PICKERS} from './pickerLook';
import {useSheetMutation} from './useSheetMutation';

const PAUSE_MS = 300;
const NONE: Choice = {id: '', name: 'None'};
const idOf = ({id}: Choice): string => id;

/** `thread` is as it was when the sheet opened, and changes count from that. */
type Props = {thread: Thread; kind: PickerKind};

export function PickerSheet({thread, kind}: Props): ReactElement {
  const {plural, icon} = PICKERS[kind];
  const isOnline = useIsOnline();
  const {run, isBusy, error} = useSheetMutation(saveChoices.useMutation());
  const {store} = useSession();
  const [before, setBefore] = useState(() => chosenIn(thread, kind));
  const [attempted, setAttempted] = useState<Choice[]>([]);
  const [chosen, setChosen] = useState(before);
  // Listed first, since the host's pages may hold them late or not at all.
  const [pinned, setPinned] = useState(before);
  const [typed, setTyped] = useState('');
  const text = useDebounced(searchTextFor(kind, typed), PAUSE_MS);
  const query = useChoicesInfiniteQuery({repo: thread.repo, kind, text});

  function search(next: string): void {
    setTyped(next);
    setPinned(unionBy(chosen, before, idOf));
  }

  function arrange(loaded: Choice[]): Choice[] {
    // An author cannot review their own pull request.
    const author = kind === 'reviewers' && thread.opening.author.login;
    const offered = loaded.filter(({name}) => name !== author);
    if (text) return offered;
    const first = pinned.map(
      one => offered.find(({id}) => id === one.id) ?? one,
    );
    return unionBy(first, offered, idOf);
  }

  const change = changeBetween(before, chosen, attempted);

  async function save(): Promise<void> {
    const changed = choicesIn(change);
    setAttempted(changed);
    if (await run({subject: refOf(thread), kind, change})) return;
    const now = kind === 'milestone' && selectThread(store.getState(), thread);
    const current = now ? chosenIn(now, kind) : [];
    if (current.every(one => isAmong(changed, one))) return;
    // Someone else has set a milestone, so the choice starts again from theirs.
    setBefore(current);
    setChosen(current);
    setPinned(current);
    setAttempted([]);
  }

  const isChanged = choicesIn(change).length > 0;
  const most = MAX_CHOSEN[kind];
  const excess =
    chosen.length > most ? `GitHub allows ${most} ${kind} at most.` : null;
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={`Search ${plural}`}
          input={SheetInput}
          value={typed}
          onChangeText={search}
        />
      </View>
      <QueryList
        testID="choices"
        query={query}
        keyExtractor={idOf}
        arrange={arrange}
        extraData={[chosen, isBusy]}
        ListHeaderComponent={
          kind === 'milestone' && !text ? (
            <ChoiceRow
              isSingle
              choice={NONE}
              isOn={!chosen.length}
              disabled={isBusy}
              onPress={() => setChosen([])}
            />
          ) : null
        }
        empty={<EmptyState picture={icon} title={`No ${plural} found`} />}
        renderItem={({item}) => (
          <ChoiceRow
            choice={item}
            isOn={isAmong(chosen, item)}
            isSingle={most === 1}
            disabled={isBusy}
            onPress={() => setChosen(now => toggled(kind, now, item))}
          />
        )}
      />
      <SheetNote error={excess ?? error} />
      <Button
        label="Save"
        busy={isBusy}
        disabled={!isOnline || !isChanged || !!excess}
        style={styles.save}
        onPress={() => void save()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: GUTTER, paddingBottom: 8},
  save: {marginHorizontal: GUTTER, marginTop: 8},
});
