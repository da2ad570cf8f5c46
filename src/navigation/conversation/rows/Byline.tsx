import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar} from 'src/components/labels/Avatar';
import {Text} from 'src/components/labels/Text';
import type {Comment} from 'src/domain/thread/types';
import {shortAge} from 'src/domain/wording';
import {useNow} from 'src/hooks/useNow';
import {VERDICT_LOOKS} from 'src/navigation/conversation/verdictLook';
import {fonts} from 'src/theme/type';

import {BylineButton, ReactButton} from './BylineButtons';
import {useRowContext} from './RowContext';
import {Tag} from './Tag';
import {GAP, PADDING} from './bubble';

const AVATAR = 24;

const BADGES: Record<string, string> = {
  OWNER: 'Owner',
  MEMBER: 'Member',
  COLLABORATOR: 'Collaborator',
  CONTRIBUTOR: 'Contributor',
  FIRST_TIMER: 'First-time contributor',
  FIRST_TIME_CONTRIBUTOR: 'First-time contributor',
};

type Props = {
  comment: Comment;
  isNew: boolean;
  isFolded?: boolean;
  onMenu(): void;
};

export function Byline({
  comment,
  isNew,
  isFolded,
  onMenu,
}: Props): ReactElement {
  const now = useNow();
  const {subject, setOpen} = useRowContext();
  const {id, author, hiddenReason, isPending} = comment;
  const isReply = comment.kind === 'reviewComment';
  const badge = author.isBot ? 'Bot' : BADGES[comment.association];
  const verdict = comment.verdict && VERDICT_LOOKS[comment.verdict];
  return (
    <View style={[styles.line, !isReply && styles.raised]}>
      <Avatar
        name={author.login}
        url={author.avatarUrl}
        size={AVATAR}
        style={styles.avatar}
      />
      <View style={styles.words}>
        <Text
          variant="label"
          style={styles.login}
          accessibilityActions={[{name: 'menu', label: 'Comment menu'}]}
          onAccessibilityAction={onMenu}>
          {author.login}
        </Text>
        {verdict && !isPending && (
          <Text variant="small" color={verdict.color}>
            {verdict.name}
          </Text>
        )}
        <Text variant="small" color="secondary">
          {shortAge(comment.createdAt, now)}
          {comment.editedAt !== null && ' · edited'}
        </Text>
        {!!badge && !verdict && <Tag name={badge} />}
        {!!comment.commentedOn && <Tag name={`On ${comment.commentedOn}`} />}
        {comment.isAnswer && <Tag name="Answer" color="open" />}
        {isPending && <Tag name="Pending, not sent" color="warning" />}
        {isNew && (isReply || !!comment.parentId) && (
          <Tag name="New" color="accentInk" />
        )}
        {hiddenReason !== undefined && (
          <Tag name={hiddenReason ? `Hidden as ${hiddenReason}` : 'Hidden'} />
        )}
      </View>
      {isFolded !== undefined && (
        <BylineButton
          label={isFolded ? 'Show hidden comment' : 'Fold hidden comment'}
          icon={isFolded ? 'chevron-down' : 'chevron-up'}
          onPress={() => setOpen(id, isFolded)}
        />
      )}
      {!isFolded && <ReactButton subject={subject} comment={comment} />}
      <BylineButton
        label={`Menu for ${author.login}'s comment`}
        icon="kebab-horizontal"
        onPress={onMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', marginRight: -PADDING},
  // The buttons reach into the gap above the bubble, and so keep their size.
  raised: {marginTop: -GAP},
  avatar: {marginTop: 2 * GAP},
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: AVATAR,
    marginTop: 2 * GAP,
    marginBottom: 4,
    paddingLeft: 8,
  },
  login: {flexShrink: 1, ...fonts.semibold},
});
