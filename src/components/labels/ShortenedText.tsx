import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {
  start: string;
  end: string;
};

/** Splits off a title's number or extension. */
export function splitEnding(text: string): Pick<Props, 'start' | 'end'> {
  const end = /(?: #\d+|\.\w{1,8})$/.exec(text)?.[0] ?? '';
  return {start: text.slice(0, text.length - end.length), end};
}

/**
 * A text of which only `start` is cut short. `ellipsizeMode` cannot do this: it
 * cuts at a fixed place, and a browser ignores it.
 */
export function ShortenedText({
  start,
  end,
  role,
  style,
  ...text
}: Props): ReactElement {
  if (!start || !end) {
    return (
      <Text
        numberOfLines={start ? 1 : undefined}
        role={role}
        style={style}
        {...text}>
        {start + end}
      </Text>
    );
  }
  return (
    <View
      accessible
      role={role}
      aria-label={role && start + end}
      style={styles.row}>
      <Text {...text} numberOfLines={1} style={[style, styles.start]}>
        {start}
      </Text>
      <Text {...text} style={[style, styles.end]}>
        {/* A browser drops an ordinary space at the start of a line. */}
        {end.replace(/^ /, '\u00a0')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', maxWidth: '100%'},
  start: {flexShrink: 1},
  end: {flexShrink: 0, maxWidth: '100%'},
});
