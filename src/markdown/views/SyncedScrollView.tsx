import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {lru} from 'tiny-lru';

import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';

import {useCell} from './CellContext';

type ScrollGroup = {
  x: number;
  leader?: ScrollView | null;
  movedAt: number;
  views: Set<ScrollView>;
};

/**
 * For this long after the user scrolls one view, scroll events from the other
 * views are ignored.
 */
const ECHO_MS = 150;

const scrollGroups = lru<ScrollGroup>(100);

function scrollGroupFor(key: string): ScrollGroup {
  const group = scrollGroups.get(key) ?? {x: 0, movedAt: 0, views: new Set()};
  scrollGroups.set(key, group);
  return group;
}

type Props = {id: string; children: ReactNode};

/** Scrolls sideways, in step with the parts of the same block in other cells. */
export function SyncedScrollView({id, children}: Props): ReactElement {
  const key = `${useCell().cell.id}:${id}`;
  const ref = useRef<ScrollView>(null);
  useEffect(() => {
    const view = ref.current!;
    const {views} = scrollGroupFor(key);
    views.add(view);
    return () => void views.delete(view);
  }, [key]);

  function syncScroll(x: number): void {
    const group = scrollGroupFor(key);
    const echo =
      group.leader !== ref.current &&
      performance.now() - group.movedAt < ECHO_MS;
    if (echo || x === group.x) return;
    Object.assign(group, {x, leader: ref.current, movedAt: performance.now()});
    for (const view of group.views) {
      if (view !== ref.current) view.scrollTo({x, animated: false});
    }
  }

  return (
    <ScrollView
      ref={ref}
      horizontal
      {...STILL_ON_TAP}
      tabIndex={0}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={event => syncScroll(event.nativeEvent.contentOffset.x)}
      onContentSizeChange={() =>
        ref.current?.scrollTo({x: scrollGroupFor(key).x, animated: false})
      }
      style={styles.view}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({view: {flexGrow: 0}, content: {flexGrow: 1}});
