import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {lru} from 'tiny-lru';

import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';

import {useCell} from './CellContext';

type Track = {
  x: number;
  leader?: ScrollView | null;
  movedAt: number;
  views: Set<ScrollView>;
};

/** For this long after one part moves, the others' scroll events are its echoes. */
const ECHO_MS = 150;

const tracks = lru<Track>(100);

function trackFor(key: string): Track {
  const track = tracks.get(key) ?? {x: 0, movedAt: 0, views: new Set()};
  tracks.set(key, track);
  return track;
}

type Props = {id: string; children: ReactNode};

/** Scrolls sideways, in step with the parts of the same block in other cells. */
export function Sideways({id, children}: Props): ReactElement {
  const key = `${useCell().cell.id}:${id}`;
  const ref = useRef<ScrollView>(null);
  useEffect(() => {
    const view = ref.current!;
    const {views} = trackFor(key);
    views.add(view);
    return () => void views.delete(view);
  }, [key]);

  function lead(x: number): void {
    const track = trackFor(key);
    const echo =
      track.leader !== ref.current &&
      performance.now() - track.movedAt < ECHO_MS;
    if (echo || x === track.x) return;
    Object.assign(track, {x, leader: ref.current, movedAt: performance.now()});
    for (const view of track.views) {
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
      onScroll={event => lead(event.nativeEvent.contentOffset.x)}
      onContentSizeChange={() =>
        ref.current?.scrollTo({x: trackFor(key).x, animated: false})
      }
      style={styles.view}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({view: {flexGrow: 0}, content: {flexGrow: 1}});
