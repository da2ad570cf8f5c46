import {useNavigation} from '@react-navigation/native';

import {type DiffSource, pullSource} from 'src/domain/files/source';
import {useSession} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

import {useRowContext} from './rows/RowContext';

type DiffLink = {source?: DiffSource; path?: string; threadId?: string};

/** Opens a diff of the row's pull request: all its changes, unless `source` is given. */
export function useOpenDiff(): (link: DiffLink) => void {
  const navigation = useNavigation();
  const {store} = useSession();
  const {subject} = useRowContext();
  return link => {
    const thread = selectThread(store.getState(), subject);
    if (thread?.type !== 'PullRequest') return;
    const {type, repo, number} = thread;
    const source = link.source ?? pullSource(thread);
    navigation.navigate('Diff', {...link, source, pull: {type, repo, number}});
  };
}
