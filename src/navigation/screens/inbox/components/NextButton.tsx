import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Button} from 'src/components/buttons/Button';
import type {Version} from 'src/domain/inbox/notification';
import {selectRowAfter, selectRowsAhead} from 'src/redux/inbox/selectors';
import {rowPassed} from 'src/redux/inbox/viewSlice';
import {useAccountSelector, useSession} from 'src/redux/store/hooks';

import {threadRouteOf} from '../threadRoute';

/** Moves to the next unread row under the filter, and at last to the inbox. */
export function NextButton({origin}: {origin: Version}): ReactElement {
  const navigation = useNavigation();
  const {store} = useSession();
  const left = useAccountSelector(state => selectRowsAhead(state, origin.id));

  function advance(): void {
    // While it slides away, this screen can still be tapped.
    if (!navigation.isFocused()) return;
    const row = selectRowAfter(store.getState(), origin.id);
    store.dispatch(rowPassed(origin.id));
    if (!row) return navigation.dispatch(StackActions.popToTop());
    const route = threadRouteOf(row);
    navigation.dispatch(
      route
        ? StackActions.replace('Thread', route)
        : StackActions.replace('Notice', {row}),
    );
  }
  return <Button label={left ? `Next · ${left}` : 'Next'} onPress={advance} />;
}
