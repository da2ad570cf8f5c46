import {useEffect, useState} from 'react';

import type {Card} from 'src/domain/inbox/cards';
import type {Filter} from 'src/domain/inbox/filters';
import {useIsInSight} from 'src/navigation/useIsInSight';
import {selectArrangement} from 'src/redux/inbox/selectors';
import {useAccountSelector} from 'src/redux/store/hooks';

export type DrawnCards = {cards: Card[]; filter: Filter};

/**
 * The cards to draw. They follow the store in a task of their own, which halves
 * a swipe's longest one, and not at all while another screen covers the inbox.
 * `useDeferredValue` would not do: FlashList crashes if scrolled in mid-render.
 */
export function useDrawnCards(): DrawnCards {
  const isInSight = useIsInSight();
  const cards = useAccountSelector(state => selectArrangement(state).cards);
  const filter = useAccountSelector(state => state.inboxView.filter);
  const current = {cards, filter, isInSight};
  const [drawn, setDrawn] = useState(current);

  // These cannot wait: old rows would show as the inbox is uncovered or under a
  // new filter, and an empty list would claim "Inbox zero".
  if (
    isInSight !== drawn.isInSight ||
    filter !== drawn.filter ||
    (cards.length > 0 && !drawn.cards.length)
  )
    setDrawn(current);

  useEffect(() => {
    if (!isInSight || cards === drawn.cards) return;
    const timer = setTimeout(() => setDrawn({...drawn, cards}));
    return () => clearTimeout(timer);
  }, [isInSight, cards, drawn]);
  return {cards: drawn.cards, filter: drawn.filter};
}
