import type {ComponentProps, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {EmptyState} from 'src/components/indicators/EmptyState';

/** One message that fills the window, for when the app cannot start. */
export function MessagePage(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  return (
    <ScrollView role="main" contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
