import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import {toBookmarkable} from 'src/domain/bookmark';
import type {IssueOrPullRef} from 'src/domain/subject';
import type {ThreadHeader} from 'src/domain/thread/types';
import {useBookmark} from 'src/hooks/useBookmark';

export function BookmarkRow({
  thread,
}: {
  thread: ThreadHeader & IssueOrPullRef;
}): ReactElement {
  const sheets = useSheetHost();
  const toast = useToast();
  const {isBookmarked, toggle} = useBookmark(toBookmarkable(thread));
  return (
    <MenuRow
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      onPress={() => {
        toggle();
        sheets.close();
        if (!isBookmarked) toast('Bookmarked');
      }}
    />
  );
}
