import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useCallback} from 'react';

import {openOutside} from 'src/device/browser';
import {linkTarget} from 'src/domain/links';
import {type SubjectRef, subjectKey} from 'src/domain/subject';
import {useSession} from 'src/redux/store/hooks';

const SCREENS = {repository: 'Repository', code: 'Code', thread: 'Thread'};

/** Opens a link in the app if it has a screen for it, and otherwise outside. */
export function useOpenLink(): (url: string) => void {
  const navigation = useNavigation();
  const {webUrl} = useSession().github.host;
  return useCallback(
    url => {
      const target = linkTarget(url, webUrl);
      if (!target) return void openOutside(url);
      const {kind, ...params} = target;
      const shown = navigation.getState()?.routes.at(-1);
      if (
        target.kind === 'thread' &&
        shown?.name === 'Thread' &&
        subjectKey(shown.params as SubjectRef) === subjectKey(target)
      ) {
        // A link within a thread scrolls it, and opens no second copy.
        const {anchor, tab} = target;
        return navigation.dispatch({
          ...CommonActions.setParams({anchor, tab}),
          source: shown.key,
        });
      }
      navigation.dispatch(StackActions.push(SCREENS[kind], params));
    },
    [navigation, webUrl],
  );
}
