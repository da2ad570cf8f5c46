import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {hapticTick} from 'src/device/haptics';
import type {CommentPart} from 'src/domain/thread/rows';
import type {Comment} from 'src/domain/thread/types';
import {useMarkdownOptions} from 'src/hooks/useMarkdownOptions';
import {MarkdownCell} from 'src/markdown/MarkdownCell';
import type {Cell} from 'src/markdown/cells';
import {useCommentMenu} from 'src/navigation/conversation/CommentMenu';
import {ReactionBar} from 'src/navigation/conversation/ReactionBar';
import {useReactions} from 'src/navigation/conversation/useReactions';
import {ReplyButton} from 'src/navigation/screens/composer/entries/ReplyButton';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

import {Byline} from './Byline';
import {useRowContext} from './RowContext';
import {RADIUS, useBubbleStyles} from './bubble';
import {useSuggestionBase} from './useSuggestionBase';

function Body({comment, cell}: {comment: Comment; cell: Cell}): ReactElement {
  const {subject, repo, jumpTo} = useRowContext();
  const newestNumber = useAccountSelector(
    state => selectThread(state, subject)?.newestNumber,
  );
  const options = useMarkdownOptions({
    repo,
    pageUrl: comment.url,
    commentId: comment.id,
    onJump: jumpTo,
    newestNumber,
    suggestionBase: useSuggestionBase(comment),
  });
  return <MarkdownCell cell={cell} options={options} />;
}

/** A comment's bubble, or a slice of it. A long press opens the byline's menu. */
export function CommentRow({part}: {part: CommentPart<Cell>}): ReactElement {
  const {comment, byline, cell, hasFoot, hasReply} = part;
  const {kind, body, isDeleted} = comment;
  const bubble = useBubbleStyles();
  const {subject} = useRowContext();
  const openMenu = useCommentMenu({subject, comment});
  const {reactions} = useReactions(comment);
  // A review thread's replies share one bubble.
  const hasCorners = kind !== 'reviewComment';
  const isOneLine = hasCorners && !cell && !hasFoot;
  const isBlank =
    hasFoot && (isDeleted || (kind === 'opening' && !body.trim()));
  const isLast = hasFoot || isOneLine;
  const hasFootContent =
    isLast &&
    !byline?.isFolded &&
    (hasReply || Object.values(reactions).some(Boolean));
  const end = isOneLine
    ? styles.oneLineEnd
    : hasCorners
      ? styles.end
      : styles.replyEnd;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={() => {
        hapticTick();
        openMenu();
      }}
      style={[
        bubble.part,
        !!comment.parentId && bubble.nested,
        hasCorners && byline && bubble.top,
        hasCorners && isLast && bubble.bottom,
        isLast && !hasFootContent && !isBlank && end,
      ]}>
      {byline && <Byline comment={comment} {...byline} onMenu={openMenu} />}
      {cell && <Body comment={comment} cell={cell} />}
      {isBlank && (
        <Text color="secondary" style={styles.blank}>
          {isDeleted ? 'This comment was deleted.' : 'No description.'}
        </Text>
      )}
      {hasFootContent && (
        <View style={styles.foot}>
          <ReactionBar subject={subject} comment={comment} />
          {hasReply && <ReplyButton subject={subject} to={comment} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    // It is empty for someone who may not reply.
    minHeight: RADIUS,
  },
  // These stand in for the foot, whose buttons have room to spare.
  end: {paddingBottom: RADIUS},
  replyEnd: {paddingBottom: 2},
  oneLineEnd: {paddingBottom: 4},
  blank: {paddingBottom: 10},
});
