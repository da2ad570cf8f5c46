import type {ReactElement} from 'react';

import {
  type DiffSource,
  diffPageKey,
  pullSource,
} from 'src/domain/files/source';
import {useSinceLooked} from 'src/navigation/conversation/useSinceLooked';
import type {ScreenProps} from 'src/navigation/routes';

import {DiffView} from './components/DiffView';
import {SourceChips} from './components/SourceChips';

export function DiffScreen({
  navigation,
  route,
}: ScreenProps<'Diff'>): ReactElement {
  const {source, pull} = route.params;
  const {thread, lastRead, since} = useSinceLooked(pull);
  const all = thread && pullSource(thread);
  const show = (next: DiffSource): void =>
    navigation.replaceParams({source: next, pull});
  return (
    <>
      {all && since && source.kind !== 'commit' && (
        <SourceChips shown={source} all={all} since={since} onChoose={show} />
      )}
      <DiffView
        key={diffPageKey(source, 1)}
        params={route.params}
        thread={thread}
        lastReadAt={lastRead?.lastReadAt ?? null}
        onShowLatest={() => show((source.kind === 'range' && since) || all!)}
      />
    </>
  );
}
