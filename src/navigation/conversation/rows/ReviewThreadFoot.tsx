import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Comment, ReviewThread} from 'src/domain/thread/types';
import {ReactionBar} from 'src/navigation/conversation/ReactionBar';
import {ReplyButton} from 'src/navigation/screens/composer/entries/ReplyButton';

import {useRowContext} from './RowContext';
import {useBubbleStyles} from './bubble';

type Props = {thread: ReviewThread; comment?: Comment};

export function ReviewThreadFoot({thread, comment}: Props): ReactElement {
  const bubble = useBubbleStyles();
  const {subject} = useRowContext();
  return (
    <View style={[bubble.part, bubble.bottom, styles.foot]}>
      {comment && <ReactionBar subject={subject} comment={comment} />}
      <ReplyButton subject={subject} to={thread} />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 0,
  },
});
