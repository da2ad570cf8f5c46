import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ReviewThread} from 'src/domain/thread/types';
import {ReplyButton} from 'src/navigation/screens/composer/entries/ReplyButton';

import {useRowContext} from './RowContext';
import {useBubbleStyles} from './bubble';

export function ReviewThreadFoot({
  thread,
}: {
  thread: ReviewThread;
}): ReactElement {
  const bubble = useBubbleStyles();
  const {subject} = useRowContext();
  return (
    <View style={[bubble.part, bubble.bottom, styles.foot]}>
      <ReplyButton subject={subject} reviewThread={thread} />
    </View>
  );
}

const styles = StyleSheet.create({foot: {minHeight: 12, paddingRight: 0}});
