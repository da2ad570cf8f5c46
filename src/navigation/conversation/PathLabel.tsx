import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {shortPath} from 'src/domain/wording';
import type {ColorName} from 'src/theme/colors';

/** About one line of a bubble on a phone. */
const COLUMNS = 42;

type Props = {path: string; lines: string; color?: ColorName};

/** A place in a file. Its first folders may be dropped, and the rest wraps. */
export function PathLabel({
  path,
  lines,
  color = 'accentInk',
}: Props): ReactElement {
  const end = lines && `, ${lines}`;
  // A no-break space and a word joiner keep "lines 8–9" on one line.
  const unbroken = end.replace(/ (?=\d)/, '\u00a0').replace('–', '–\u2060');
  return (
    <Text variant="code" color={color} style={styles.label}>
      {shortPath(path, COLUMNS - end.length) + unbroken}
    </Text>
  );
}

// A browser would otherwise keep the label as wide as a long file name.
const styles = StyleSheet.create({label: {flexShrink: 1, minWidth: 0}});
