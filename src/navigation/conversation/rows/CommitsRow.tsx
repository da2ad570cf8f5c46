import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {changesOfRun} from 'src/domain/files/since';
import {describeRun} from 'src/domain/thread/events';
import type {TimelineEvent} from 'src/domain/thread/types';
import {useOpenDiff} from 'src/navigation/conversation/useOpenDiff';
import {useSinceLooked} from 'src/navigation/conversation/useSinceLooked';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';

import {EventsRow} from './EventRows';
import {useRowContext} from './RowContext';
import {MARGIN, PADDING} from './bubble';

type Props = {run: TimelineEvent[]; isFolded?: boolean};

/** A run of commits or a force-push, with a link to what it changed. */
export function CommitsRow({run, isFolded}: Props): ReactElement {
  const {subject, setOpen} = useRowContext();
  const {thread, since} = useSinceLooked(subject);
  const openDiff = useOpenDiff();
  const source = thread && changesOfRun(thread, run, since);
  const {id, actor} = run[0]!;
  const deed = describeRun(run);
  return (
    <View style={styles.row}>
      {isFolded === undefined ? (
        <View style={styles.fill}>
          <EventsRow run={run} />
        </View>
      ) : (
        // It has no age, since GitHub gives only the time at which a commit was made.
        <Touchable
          label={`${actor.login} ${deed}`}
          aria-expanded={!isFolded}
          onPress={() => setOpen(id, isFolded)}
          style={[styles.row, styles.fill, styles.commits]}>
          <Octicon name="git-commit" />
          <Text variant="small" color="secondary" style={styles.words}>
            <Text variant="small" style={styles.actor}>
              {actor.login}
            </Text>{' '}
            {deed}
          </Text>
          <Octicon name={isFolded ? 'chevron-down' : 'chevron-up'} size={12} />
        </Touchable>
      )}
      {source && (
        <Touchable
          label="See what changed"
          accessibilityHint={deed}
          onPress={() => openDiff({source})}
          style={styles.link}>
          <Text variant="small" color="accentInk" style={styles.linkText}>
            See what changed
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  commits: {
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: MARGIN + PADDING,
    paddingRight: 4,
  },
  words: {flexShrink: 1},
  actor: fonts.semibold,
  link: {
    justifyContent: 'center',
    maxWidth: '45%',
    minHeight: TOUCH_TARGET,
    paddingRight: MARGIN + 4,
  },
  linkText: {...fonts.medium, textAlign: 'right'},
});
