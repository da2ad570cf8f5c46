import {useMemo} from 'react';

import {type SuggestionBase, suggestionBase} from 'src/domain/thread/excerpt';
import type {Comment} from 'src/domain/thread/types';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

import {useRowContext} from './RowContext';

/** The lines that a suggestion in this comment would replace. */
export function useSuggestionBase({
  id,
  kind,
  body,
}: Comment): SuggestionBase | undefined {
  const {subject} = useRowContext();
  const maySuggest = kind === 'reviewComment' && /suggestion/i.test(body);
  const thread = useAccountSelector(state =>
    maySuggest
      ? selectThread(state, subject)?.reviewThreads.find(({comments}) =>
          comments.some(one => one.id === id),
        )
      : undefined,
  );
  return useMemo(() => thread && suggestionBase(thread), [thread]);
}
