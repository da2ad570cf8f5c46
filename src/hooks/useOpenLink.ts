import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {openOutside} from 'src/device/browser';
import {linkTarget} from 'src/domain/links';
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
      navigation.dispatch(StackActions.push(SCREENS[kind], params));
    },
    [navigation, webUrl],
  );
}
