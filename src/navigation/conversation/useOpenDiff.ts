import {useNavigation} from '@react-navigation/native';

import {type DiffSource, pullSource} from 'src/domain/files/source';
import {useSession} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

import {useRowContext} from './rows/RowContext';

type Place = {source?: DiffSource; path?: string; threadId?: string};

/** Opens a diff of the row's pull request: all its changes, unless `source` is given. */
export function useOpenDiff(): (place: Place) => void {
  const navigation = useNavigation();
  const {store} = useSession();
  const {subject} = useRowContext();
  return place => {
    const thread = selectThread(store.getState(), subject);
    if (thread?.type !== 'PullRequest') return;
    const {type, repo, number} = thread;
    const source = place.source ?? pullSource(thread);
    navigation.navigate('Diff', {...place, source, pull: {type, repo, number}});
  };
}
