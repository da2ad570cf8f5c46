import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Avatar} from 'src/components/labels/Avatar';
import {Text} from 'src/components/labels/Text';
import type {Comment} from 'src/domain/thread/types';
import {shortAge} from 'src/domain/wording';
import {useNow} from 'src/hooks/useNow';
import {useCommentMenu} from 'src/navigation/conversation/CommentMenu';
import {VERDICT_LOOKS} from 'src/navigation/conversation/verdictLook';

import {CommentPart} from './CommentRows';
import {useRowContext} from './RowContext';
import {Tag} from './Tag';
import {useBubbleStyles} from './bubble';

const BADGES: Record<string, string> = {
  OWNER: 'Owner',
  MEMBER: 'Member',
  COLLABORATOR: 'Collaborator',
  CONTRIBUTOR: 'Contributor',
  FIRST_TIMER: 'First-time contributor',
  FIRST_TIME_CONTRIBUTOR: 'First-time contributor',
};

type Props = {comment: Comment; isNew: boolean; isFolded?: boolean};

export function Byline({comment, isNew, isFolded}: Props): ReactElement {
  const bubble = useBubbleStyles();
  const now = useNow();
  const {subject, setOpen} = useRowContext();
  const openMenu = useCommentMenu({subject, comment});
  const {id, author, hiddenReason, isPending} = comment;
  const isReply = comment.kind === 'reviewComment';
  const badge = author.isBot ? 'Bot' : BADGES[comment.association];
  const verdict = comment.verdict && VERDICT_LOOKS[comment.verdict];
  return (
    <CommentPart
      comment={comment}
      style={[
        styles.byline,
        isReply ? bubble.ruled : bubble.top,
        isFolded && !isReply && bubble.bottom,
      ]}>
      <Avatar name={author.login} url={author.avatarUrl} size={24} />
      <View style={styles.words}>
        <Text
          variant="label"
          style={styles.login}
          accessibilityActions={[{name: 'menu', label: 'Comment menu'}]}
          onAccessibilityAction={openMenu}>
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
        {isPending && <Tag name="Pending, not sent" color="warning" />}
        {isNew && isReply && <Tag name="New" color="accentInk" />}
        {hiddenReason !== undefined && (
          <Tag name={hiddenReason ? `Hidden as ${hiddenReason}` : 'Hidden'} />
        )}
      </View>
      {isFolded !== undefined && (
        <IconButton
          label={isFolded ? 'Show hidden comment' : 'Fold hidden comment'}
          icon={isFolded ? 'chevron-down' : 'chevron-up'}
          size={18}
          color="secondary"
          onPress={() => setOpen(id, isFolded)}
        />
      )}
      <IconButton
        label={`Menu for ${author.login}'s comment`}
        icon="ellipsis-horizontal"
        size={18}
        color="secondary"
        onPress={openMenu}
      />
    </CommentPart>
  );
}

const styles = StyleSheet.create({
  byline: {flexDirection: 'row', alignItems: 'center', paddingRight: 0},
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingLeft: 8,
    paddingVertical: 6,
  },
  login: {flexShrink: 1, fontWeight: '600'},
});
