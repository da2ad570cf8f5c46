import {useToast} from 'src/contexts/ToastHost';
import {type Bookmarkable, isSameTarget} from 'src/domain/bookmark';
import {
  bookmarkAdded,
  bookmarkRemoved,
  bookmarkRestored,
} from 'src/redux/bookmarks/bookmarksSlice';
import {useAccountSelector, useSession} from 'src/redux/store/hooks';

/** Returns a function that removes a bookmark and offers Undo. */
export function useRemoveBookmark(): (target: Bookmarkable) => void {
  const {store} = useSession();
  const toast = useToast();
  return target => {
    const {all} = store.getState().bookmarks;
    const index = all.findIndex(one => isSameTarget(one, target));
    const bookmark = all[index];
    if (!bookmark) return;
    store.dispatch(bookmarkRemoved(bookmark));
    toast('Bookmark removed', {
      label: 'Undo',
      onPress: () => store.dispatch(bookmarkRestored({bookmark, index})),
    });
  };
}

/** Takes no target while it is still loading; `toggle` then does nothing. */
export function useBookmark(target: Bookmarkable | null | undefined): {
  isBookmarked: boolean;
  toggle: () => void;
} {
  const {store} = useSession();
  const remove = useRemoveBookmark();
  const isBookmarked = useAccountSelector(
    ({bookmarks}) =>
      !!target && bookmarks.all.some(one => isSameTarget(one, target)),
  );
  function toggle(): void {
    if (!target) return;
    if (isBookmarked) remove(target);
    else store.dispatch(bookmarkAdded({...target, createdAt: Date.now()}));
  }
  return {isBookmarked, toggle};
}
