import {type ReactElement, memo} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {Text} from 'src/components/labels/Text';
import type {DiffLine} from 'src/domain/files/diff';
import {ColoredCode} from 'src/markdown/code/ColoredCode';
import {themedStyles} from 'src/theme/useColors';

type Props = {line: DiffLine; language?: string; digits: number};

const SIGNS = {added: '+', removed: '−', context: ' ', hunk: '', note: ''};
const DIGIT_WIDTH = 6.8;

export const DiffLineRow = memo(function DiffLineRow({
  line,
  language,
  digits,
}: Props): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {change, text, left, right} = line;
  if (change === 'hunk' || change === 'note') {
    return (
      <Text
        variant="code"
        color="secondary"
        style={[styles.heading, styles[change]]}>
        {text}
      </Text>
    );
  }
  const number = [
    styles.number,
    {minWidth: digits * DIGIT_WIDTH * fontScale + 6},
  ];
  return (
    <View testID="diff-line" style={[styles.line, styles[change]]}>
      <Text variant="code" color="secondary" style={number}>
        {left}
      </Text>
      <Text variant="code" color="secondary" style={number}>
        {right}
      </Text>
      <Text variant="code" color="secondary" style={styles.sign}>
        {SIGNS[change]}
      </Text>
      <ColoredCode
        selectable
        code={text}
        language={language}
        style={styles.code}
      />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  line: {flexDirection: 'row', paddingRight: 8},
  number: {fontSize: 11, textAlign: 'right', userSelect: 'none'},
  sign: {paddingHorizontal: 6, userSelect: 'none'},
  code: {flex: 1},
  heading: {paddingHorizontal: 12, paddingVertical: 4},
  added: {backgroundColor: colors.added},
  removed: {backgroundColor: colors.removed},
  context: {backgroundColor: colors.card},
  hunk: {backgroundColor: colors.hunk},
  note: {backgroundColor: colors.card},
}));
