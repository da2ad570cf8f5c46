import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {
  type Bookmark,
  type Bookmarkable,
  isSameTarget,
} from 'src/domain/bookmark';

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  /** Newest first. */
  initialState: {all: [] as Bookmark[]},
  reducers: {
    bookmarkAdded({all}, {payload}: PayloadAction<Bookmark>) {
      if (!all.some(one => isSameTarget(one, payload))) all.unshift(payload);
    },
    bookmarkRemoved(state, {payload}: PayloadAction<Bookmarkable>) {
      state.all = state.all.filter(one => !isSameTarget(one, payload));
    },
    bookmarkRestored(
      {all},
      {payload}: PayloadAction<{bookmark: Bookmark; index: number}>,
    ) {
      const {bookmark, index} = payload;
      if (!all.some(one => isSameTarget(one, bookmark)))
        all.splice(index, 0, bookmark);
    },
    /** Takes over the names, titles and states that the host now gives. */
    bookmarksLocated({all}, {payload}: PayloadAction<Bookmarkable[]>) {
      const current = new Map(payload.map(one => [one.nodeId, one]));
      for (const one of all) Object.assign(one, current.get(one.nodeId));
    },
  },
});

export const {
  bookmarkAdded,
  bookmarkRemoved,
  bookmarkRestored,
  bookmarksLocated,
} = bookmarksSlice.actions;
