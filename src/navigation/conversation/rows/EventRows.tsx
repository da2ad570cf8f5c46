import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {plainInlineText} from 'src/domain/inlineText';
import {describeRun} from 'src/domain/thread/events';
import type {ReviewThread, TimelineEvent} from 'src/domain/thread/types';
import {shortAge} from 'src/domain/wording';
import {useNow} from 'src/hooks/useNow';
import {useOpenLink} from 'src/hooks/useOpenLink';
import {useOpenDiff} from 'src/navigation/conversation/useOpenDiff';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';

import {useRowContext} from './RowContext';
import {MARGIN, PADDING} from './bubble';
import {eventLook} from './eventLook';

type RunProps = {run: TimelineEvent[]; isFolded?: boolean};

export function EventsRow({run, isFolded}: RunProps): ReactElement {
  const now = useNow();
  const {setOpen} = useRowContext();
  const first = run[0]!;
  const {icon, color} = eventLook(first);
  const deed = describeRun(run);
  const age = shortAge(run[run.length - 1]!.createdAt, now);
  const sentence = (
    <>
      <Octicon name={icon} color={color} />
      <Text variant="small" color="secondary" style={styles.words}>
        <Text variant="small" style={styles.actor}>
          {first.actor.login}
        </Text>{' '}
        <InlineText text={deed} /> · {age}
      </Text>
    </>
  );
  if (isFolded === undefined) {
    return (
      <View style={[styles.row, first.link && styles.joined]}>{sentence}</View>
    );
  }
  return (
    <Touchable
      label={`${first.actor.login} ${plainInlineText(deed)}`}
      aria-expanded={!isFolded}
      onPress={() => setOpen(first.id, isFolded)}
      style={[styles.row, styles.target]}>
      {sentence}
      <Octicon name={isFolded ? 'chevron-down' : 'chevron-up'} />
    </Touchable>
  );
}

export function LinkRow({
  name,
  title,
  url,
  oid,
}: NonNullable<TimelineEvent['link']> &
  Pick<TimelineEvent, 'oid'>): ReactElement {
  const {repo} = useRowContext();
  const openLink = useOpenLink();
  const openDiff = useOpenDiff();
  const shortName = name.startsWith(`${repo}#`)
    ? name.slice(repo.length)
    : name;
  return (
    <Touchable
      role="link"
      label={`${shortName} ${plainInlineText(title)}`}
      onPress={() =>
        oid ? openDiff({source: {kind: 'commit', repo, oid}}) : openLink(url)
      }
      style={[styles.row, styles.target, styles.link]}>
      <Text variant="small" numberOfLines={2} style={styles.words}>
        <Text variant="caption" color="accentInk" style={styles.name}>
          {shortName}
        </Text>{' '}
        <InlineText text={title} />
      </Text>
    </Touchable>
  );
}

export function PointerRow({thread}: {thread: ReviewThread}): ReactElement {
  const {jumpTo} = useRowContext();
  const label = `A thread on ${thread.path} has new replies`;
  return (
    <Touchable
      label={label}
      onPress={() => jumpTo(thread.id)}
      style={[styles.row, styles.target]}>
      <Octicon name="arrow-down" color="accentInk" />
      <Text variant="small" color="accentInk" style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 7,
    paddingHorizontal: MARGIN + PADDING,
  },
  joined: {paddingBottom: 0},
  target: {minHeight: TOUCH_TARGET, paddingVertical: 2},
  link: {marginLeft: 26},
  words: {flex: 1},
  actor: fonts.semibold,
  name: fonts.monospace,
});
