import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon} from 'src/components/labels/Icon';
import {excerptLines, linesLabel} from 'src/domain/thread/excerpt';
import type {ReviewThread} from 'src/domain/thread/types';
import {counted} from 'src/domain/wording';
import {DiffExcerpt} from 'src/markdown/code/DiffExcerpt';
import {PathLabel} from 'src/navigation/conversation/PathLabel';
import {useOpenDiff} from 'src/navigation/conversation/useOpenDiff';
import {TOUCH_TARGET} from 'src/theme/metrics';

import {useRowContext} from './RowContext';
import {Tag} from './Tag';
import {GAP, useBubbleStyles} from './bubble';

type Props = {thread: ReviewThread; isFolded?: boolean};

export function ReviewThreadHead({thread, isFolded}: Props): ReactElement {
  const bubble = useBubbleStyles();
  const {setOpen} = useRowContext();
  const openDiff = useOpenDiff();
  const {id, path, isResolved, isOutdated, comments} = thread;
  const excerpt = useMemo(() => excerptLines(thread), [thread]);
  const lines = linesLabel(thread);
  const place = lines ? `${path}, ${lines}` : path;
  const state = isResolved ? 'Resolved' : 'Outdated';
  return (
    <View style={[bubble.part, bubble.top, isFolded && bubble.bottom]}>
      <View style={[styles.title, isFolded === undefined && styles.raised]}>
        {!isFolded && (
          <Touchable
            role="link"
            label={place}
            accessibilityHint="Opens the diff"
            onPress={() => openDiff({path, threadId: id})}
            style={[
              styles.target,
              styles.path,
              isFolded === undefined && styles.lowered,
            ]}>
            <PathLabel path={path} lines={lines} />
          </Touchable>
        )}
        {isFolded !== undefined && (
          <Touchable
            label={`${state} thread on ${place}, ${counted(comments.length, 'comment')}`}
            aria-expanded={!isFolded}
            onPress={() => setOpen(id, isFolded)}
            style={[styles.target, isFolded && styles.path]}>
            {isFolded && (
              <View style={styles.path}>
                <PathLabel path={path} lines={lines} color="secondary" />
              </View>
            )}
            <View style={styles.tags}>
              {isOutdated && <Tag name="Outdated" color="warning" />}
              {isResolved && <Tag name="Resolved" color="open" />}
            </View>
            <Octicon name={isFolded ? 'chevron-down' : 'chevron-up'} />
          </Touchable>
        )}
      </View>
      {!isFolded && excerpt.length > 0 && (
        <DiffExcerpt key={id} lines={excerpt} path={path} label={place} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {flexDirection: 'row', gap: 6},
  // As in a byline, the target reaches into the gap above the bubble.
  raised: {marginTop: -GAP},
  lowered: {paddingTop: GAP + 6},
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingVertical: 2,
  },
  path: {flex: 1},
  tags: {gap: 2},
});
