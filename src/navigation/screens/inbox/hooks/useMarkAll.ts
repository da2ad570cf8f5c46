import {useSheetHost} from 'src/contexts/SheetHost';
import {FILTERS} from 'src/domain/inbox/filters';
import {prepareSweep} from 'src/redux/inbox/actions';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';

function whatStays(spared: number): string {
  if (!spared) return 'Anything newer stays unread.';
  const others = spared === 1 ? 'one stays' : `${spared} stay`;
  return `The other ${others} unread, and so does anything newer.`;
}

/** Asks, then clears exactly the rows that the question counted. */
export function useMarkAll(): () => void {
  const dispatch = useAccountDispatch();
  const sheets = useSheetHost();
  const filter = useAccountSelector(state => state.inboxView.filter);
  const isPastLimit = useAccountSelector(state => state.inbox.isPastLimit);
  const isComplete = useAccountSelector(state => state.inbox.isComplete);
  return () => {
    const {count, spared, confirm} = dispatch(prepareSweep());
    const which =
      isPastLimit && filter === 'all'
        ? 'and all older ones'
        : FILTERS[filter].noun;
    sheets.confirm({
      title: ['Mark', count, which, 'as read?'].filter(Boolean).join(' '),
      message: isComplete
        ? whatStays(spared)
        : `The list is incomplete, and what has not loaded stays unread. ${whatStays(spared)}`,
      confirmLabel: 'Mark all as read',
      onConfirm: confirm,
    });
  };
}
