import {type Bookmarkable, isSameTarget} from 'src/domain/bookmark';
import {
  bookmarkAdded,
  bookmarkRemoved,
} from 'src/redux/bookmarks/bookmarksSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';

/** Takes no target while it is still loading; `toggle` then does nothing. */
export function useBookmark(target: Bookmarkable | null | undefined): {
  isBookmarked: boolean;
  toggle: () => void;
} {
  const dispatch = useAccountDispatch();
  const isBookmarked = useAccountSelector(
    ({bookmarks}) =>
      !!target && bookmarks.all.some(one => isSameTarget(one, target)),
  );
  function toggle(): void {
    if (!target) return;
    dispatch(
      isBookmarked
        ? bookmarkRemoved(target)
        : bookmarkAdded({...target, createdAt: Date.now()}),
    );
  }
  return {isBookmarked, toggle};
}
