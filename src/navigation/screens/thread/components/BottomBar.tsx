import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {describeType} from 'src/domain/subjectTypes';
import type {Thread} from 'src/domain/thread/types';
import type {ThreadOrigin} from 'src/navigation/routes';
import {CommentButton} from 'src/navigation/screens/composer/entries/CommentButton';
import {NextButton} from 'src/navigation/screens/inbox/components/NextButton';

const MARGIN = 12;

type Props = {
  /** Null while it loads, or if it could not. */
  thread: Thread | null;
  origin?: ThreadOrigin;
};

export function BottomBar({thread, origin}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingBottom: bottom + MARGIN}]}>
      {thread && describeType(thread.type).takesComments && (
        <CommentButton thread={thread} />
      )}
      {origin && <NextButton origin={origin} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: 8,
    paddingHorizontal: MARGIN,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
