import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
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
      style={[bubble.part, style]}>
      {children}
    </Pressable>
  );
}

export function BodyRow({comment, cell}: Props & {cell: Cell}): ReactElement {
  const {repo, jumpTo} = useRowContext();
  const options = useMarkdownOptions({
    repo,
    pageUrl: comment.url,
    commentId: comment.id,
    onJump: jumpTo,
    suggestionBase: useSuggestionBase(comment),
  });
  return (
    <CommentPart comment={comment}>
      <MarkdownCell cell={cell} options={options} />
    </CommentPart>
  );
}

export function ReactionsRow({comment}: Props): ReactElement {
  const bubble = useBubbleStyles();
  const {subject} = useRowContext();
  const {kind, body} = comment;
  return (
    <CommentPart
      comment={comment}
      style={kind === 'reviewComment' ? styles.betweenReplies : bubble.bottom}>
      {kind === 'opening' && !body.trim() && (
        <Text color="secondary" style={styles.blank}>
          No description.
        </Text>
      )}
      <ReactionBar subject={subject} comment={comment} />
    </CommentPart>
  );
}

const styles = StyleSheet.create({
  betweenReplies: {minHeight: 2},
  blank: {paddingBottom: 10},
});
