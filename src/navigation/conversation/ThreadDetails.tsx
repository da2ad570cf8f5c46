import type {ReactElement, ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {Octicon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {plainInlineText, withEmoji} from 'src/domain/inlineText';
import {isIssueOrPull} from 'src/domain/subject';
import {pullOf} from 'src/domain/thread/pull';
import type {Label, Reviewer, Thread} from 'src/domain/thread/types';
import {themedStyles} from 'src/theme/useColors';

import {REQUESTED_LOOK, VERDICT_LOOKS} from './verdictLook';

/** The summary above the list has room for about this many characters. */
const SHORT_TITLE = 50;

function LabelChip({name, color}: Label): ReactElement {
  const styles = useStyles();
  // A wash of the label's colour keeps ink readable, whatever the colour.
  const tint = {backgroundColor: `#${color}38`, borderColor: `#${color}99`};
  return (
    <View style={[styles.label, tint]}>
      <Text variant="caption">{withEmoji(name)}</Text>
    </View>
  );
}

function ReviewerLine({login, isRequested, verdict}: Reviewer): ReactElement {
  const styles = useStyles();
  const look =
    isRequested || !verdict ? REQUESTED_LOOK : VERDICT_LOOKS[verdict];
  return (
    <View style={styles.reviewer}>
      <Octicon name={look.icon} size={14} color={look.color} />
      <Text variant="small" style={styles.shrink}>
        {login}{' '}
        <Text variant="small" color={look.color}>
          {look.name}
        </Text>
      </Text>
    </View>
  );
}

type Props = {
  thread: Thread;
  /** Also gives in full what the summary cuts short, and names what is unset. */
  isFull?: boolean;
};

export function ThreadDetails({thread, isFull}: Props): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {labels, assignees, milestone} = thread;
  const pull = pullOf(thread);
  const title = plainInlineText(thread.title);
  const hasPickers = isIssueOrPull(thread);
  const details: Record<string, string | ReactNode[] | null | undefined> = {
    Title: isFull || title.length > SHORT_TITLE ? title : null,
    Author: isFull ? thread.opening.author.login : null,
    Branches: pull ? `${pull.headRef} → ${pull.baseRef}` : null,
    Changes: isFull && pull ? `+${pull.additions} −${pull.deletions}` : null,
    ...thread.facts,
    Labels:
      hasPickers || labels.length > 0
        ? labels.map(label => <LabelChip key={label.id} {...label} />)
        : null,
    Assignees: hasPickers ? assignees.map(({login}) => login).join(', ') : null,
    Milestone: hasPickers ? (milestone?.title ?? '') : null,
    Reviewers: pull?.reviewers.map(one => (
      <ReviewerLine key={one.id} {...one} />
    )),
  };
  return (
    <View>
      {Object.entries(details)
        .filter(([, value]) => (isFull ? value != null : value?.length))
        .map(([name, value]) => (
          <View key={name} style={styles.fact}>
            <Text
              variant="small"
              color="secondary"
              style={{minWidth: 72 * fontScale}}>
              {name}
            </Text>
            <View style={styles.value}>
              {Array.isArray(value) && value.length ? (
                value
              ) : (
                <Text selectable variant="small" style={styles.shrink}>
                  {value?.length ? value : 'None'}
                </Text>
              )}
            </View>
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  fact: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingTop: 8},

  value: {
    flex: 1,
    minWidth: 190,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: 10,
    borderWidth: 1,
  },
  reviewer: {width: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  shrink: {flexShrink: 1},
}));
