import {useMemo} from 'react';
import type {AccessibilityActionInfo} from 'react-native';

import type {SwipeHint} from 'src/components/layout/Swipeable';
import {useNow} from 'src/hooks/useNow';
import {useAppSelector, useIsOnline} from 'src/redux/store/hooks';

import {type RowStatus, commandsFor} from '../rowCommands';

const SWIPE_HINTS = {
  read: {label: 'Read', icon: 'checkmark'},
  done: {label: 'Done', icon: 'archive-outline'},
  snooze: {label: 'Snooze', icon: 'alarm-outline'},
} as const;

export type RowSettings = {
  now: number;
  /** The first rows are drawn with the least work, and completed a task later. */
  isLaunching: boolean;
  swipeHint: SwipeHint;
  rightSwipeHint: SwipeHint;
  commands: Record<'unread' | 'snoozed', AccessibilityActionInfo[]>;
};

/** What is the same for every row. The list subscribes once, not each row. */
export function useRowSettings(): RowSettings {
  const now = useNow();
  const isLaunching = useAppSelector(state => state.device.isLaunching);
  const isOnline = useIsOnline();
  const {clearAction, rightSwipe} = useAppSelector(state => state.settings);
  return useMemo(() => {
    const available = (status: RowStatus): AccessibilityActionInfo[] =>
      commandsFor(status)
        .filter(({needsNetwork}) => isOnline || !needsNetwork)
        .map(({name, label}) => ({name, label}));
    return {
      now,
      isLaunching,
      swipeHint: SWIPE_HINTS[clearAction],
      rightSwipeHint:
        SWIPE_HINTS[rightSwipe === 'snooze' ? 'snooze' : clearAction],
      commands: {unread: available('unread'), snoozed: available('snoozed')},
    };
  }, [now, isLaunching, isOnline, clearAction, rightSwipe]);
}
