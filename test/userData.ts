import {bookmarkAdded} from 'src/redux/bookmarks/bookmarksSlice';
import {draftSaved} from 'src/redux/composer/draftsSlice';
import {searchRemembered} from 'src/redux/search/searchesSlice';

import {swipe, unreadIds} from './inbox';

/** Creates a draft, a bookmark, a search and a queued clear. Returns the swiped id. */
export function createUserData(session) {
  const {dispatch} = session.store;
  const writing = {title: '', body: 'Half a thought 🙂'};
  dispatch(draftSaved({key: 'lantern/docs#7', writing}));
  dispatch(
    bookmarkAdded({
      nodeId: 'R_docs',
      kind: 'repo',
      repo: 'lantern/docs',
      number: null,
      title: 'lantern/docs',
      createdAt: 1,
    }),
  );
  dispatch(searchRemembered({query: 'tide', searchedAt: 1}));
  const [id] = unreadIds(session);
  swipe(session, id!);
  return id!;
}

export function expectUserData(session, swipedId: string) {
  const {drafts, bookmarks, searches, queue} = session.store.getState();
  expect(drafts.byKey['lantern/docs#7'].body).toBe('Half a thought 🙂');
  expect(bookmarks.all).toMatchObject([{repo: 'lantern/docs'}]);
  expect(searches.recent).toContainEqual({query: 'tide', searchedAt: 1});
  const queued = queue.batches.flatMap(({rows}) => Object.keys(rows));
  expect([...queued, ...Object.keys(queue.records)]).toContain(swipedId);
}
