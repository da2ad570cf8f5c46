import {useEffect, useMemo, useRef} from 'react';
import type {ScrollViewProps, ViewProps} from 'react-native';

import {pinRows} from 'src/redux/inbox/actions';
import {selectUndoable} from 'src/redux/inbox/queue/selectors';
import {selectArrangement} from 'src/redux/inbox/selectors';
import {cardsUnpinned} from 'src/redux/inbox/viewSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';

const REST_MS = 5000;
const NEAR_TOP = 8;

type Handlers = {touches: ViewProps; onScroll: ScrollViewProps['onScroll']};

/**
 * Pins the rows when the user touches the list. Arrivals then wait at its end,
 * until it has rested at the top and can be sorted again.
 */
export function useSteadyRows(): Handlers {
  const dispatch = useAccountDispatch();
  const use = useRef({at: 0, isScrolled: false});
  const isUnsorted = useAccountSelector(state => {
    const {pinned, isOutOfOrder} = state.inboxView;
    if (!pinned.length || selectUndoable(state)) return false;
    return isOutOfOrder || selectArrangement(state).loose.length > 0;
  });

  useEffect(() => {
    if (!isUnsorted) return;
    const timer = setInterval(() => {
      const {at, isScrolled} = use.current;
      if (!isScrolled && Date.now() - at > REST_MS) dispatch(cardsUnpinned());
    }, 500);
    return () => clearInterval(timer);
  }, [isUnsorted, dispatch]);

  return useMemo(() => {
    function touch(): void {
      use.current.at = Date.now();
      dispatch(pinRows());
    }
    return {
      touches: {onTouchStart: touch, onTouchMove: touch, onPointerDown: touch},
      onScroll({nativeEvent}) {
        use.current.isScrolled = nativeEvent.contentOffset.y > NEAR_TOP;
        if (use.current.isScrolled) touch();
      },
    };
  }, [dispatch]);
}
