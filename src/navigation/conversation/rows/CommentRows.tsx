import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {hapticTick} from 'src/device/haptics';
import type {Comment} from 'src/domain/thread/types';
import {useMarkdownOptions} from 'src/hooks/useMarkdownOptions';
import {MarkdownCell} from 'src/markdown/MarkdownCell';
import type {Cell} from 'src/markdown/cells';
import {useCommentMenu} from 'src/navigation/conversation/CommentMenu';
import {ReactionBar} from 'src/navigation/conversation/ReactionBar';
import {ReplyButton} from 'src/navigation/screens/composer/entries/ReplyButton';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

import {useRowContext} from './RowContext';
import {useBubbleStyles} from './bubble';
import {useSuggestionBase} from './useSuggestionBase';

type Props = {comment: Comment};

/** A slice of a comment's bubble. A long press opens the byline's menu. */
export function CommentPart({
  comment,
  style,
  children,
}: Props & {style?: StyleProp<ViewStyle>; children: ReactNode}): ReactElement {
  const bubble = useBubbleStyles();
  const {subject} = useRowContext();
  const openMenu = useCommentMenu({subject, comment});
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={() => {
        hapticTick();
        openMenu();
      }}
      style={[bubble.part, !!comment.parentId && bubble.nested, style]}>
      {children}
    </Pressable>
  );
}

export function BodyRow({comment, cell}: Props & {cell: Cell}): ReactElement {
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
  return (
    <CommentPart comment={comment}>
      <MarkdownCell cell={cell} options={options} />
    </CommentPart>
  );
}

export function ReactionsRow({
  comment,
  hasReply,
}: Props & {hasReply?: boolean}): ReactElement {
  const bubble = useBubbleStyles();
  const {subject} = useRowContext();
  const {kind, body, isDeleted} = comment;
  return (
    <CommentPart
      comment={comment}
      style={kind === 'reviewComment' ? styles.betweenReplies : bubble.bottom}>
      {(isDeleted || (kind === 'opening' && !body.trim())) && (
        <Text color="secondary" style={styles.blank}>
          {isDeleted ? 'This comment was deleted.' : 'No description.'}
        </Text>
      )}
      <View style={styles.foot}>
        <View style={styles.reactions}>
          <ReactionBar subject={subject} comment={comment} />
        </View>
        {hasReply && <ReplyButton subject={subject} to={comment} />}
      </View>
    </CommentPart>
  );
}

const styles = StyleSheet.create({
  betweenReplies: {minHeight: 2},
  foot: {flexDirection: 'row', alignItems: 'flex-end'},
  reactions: {flex: 1},
  blank: {paddingBottom: 10},
});
