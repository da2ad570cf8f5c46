import {type ReactElement, memo, useDeferredValue, useMemo} from 'react';
import {Text as NativeText, View, useWindowDimensions} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {changedWords} from 'src/domain/files/changedWords';
import type {DiffLine} from 'src/domain/files/diff';
import {componentText} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

import {colorLines} from './colorLines';
import {diffTokens} from './diffTokens';

type Props = {line: DiffLine; language?: string; digits: number};

const SIGNS = {added: '+', removed: '−', context: ' '};
const DIGIT_WIDTH = 6.8;
const COLUMN_WIDTH = 7.5;
const TAB = '  ';

/** One line of a diff. It is plain at first paint, and coloured right after. */
export const DiffLineRow = memo(function DiffLineRow({
  line,
  language,
  digits,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const {change, text, left, right} = line;
  const indent = /^[ \t]*/.exec(text)![0];
  const isPainted = useDeferredValue<string | null>(text, null) === text;
  const changed = useMemo(() => changedWords(line), [line]);
  const tokens = useMemo(() => {
    const [colored = []] = colorLines(text, isPainted ? language : undefined);
    return diffTokens(colored, changed, indent.length);
  }, [text, isPainted, language, changed, indent]);

  if (change === 'hunk' || change === 'note') {
    return (
      <Text
        variant="code"
        color="secondary"
        numberOfLines={1}
        style={[styles.heading, styles[change]]}>
        {text}
      </Text>
    );
  }
  const highlight = change === 'added' ? styles.addedWord : styles.removedWord;
  const columns = indent.replaceAll('\t', TAB).length;
  return (
    <View testID="diff-line" style={[styles.line, styles[change]]}>
      <Text
        variant="code"
        color="secondary"
        style={[
          styles.number,
          {minWidth: digits * DIGIT_WIDTH * fontScale + 8},
        ]}>
        {right ?? left}
      </Text>
      <Text variant="code" style={styles.sign}>
        {SIGNS[change]}
      </Text>
      {/* The indent is a box of its own, so that wrapped text stays beside it. */}
      <View
        style={[
          styles.indent,
          {width: columns * COLUMN_WIDTH * fontScale},
          changed[0] && changed[0].start < indent.length && highlight,
        ]}
      />
      <Text selectable variant="code" style={styles.code}>
        {tokens.map(({text: part, color, isChanged}, index) =>
          isChanged || color ? (
            <NativeText
              key={index}
              testID={isChanged ? 'changed-words' : undefined}
              style={color ? {color: colors[color]} : highlight}>
              {part}
            </NativeText>
          ) : (
            part
          ),
        )}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  line: {flexDirection: 'row', paddingRight: 8, paddingVertical: 1},
  number: {...componentText.lineNumber, textAlign: 'right', userSelect: 'none'},
  sign: {paddingHorizontal: 5, userSelect: 'none'},
  indent: {maxWidth: '40%'},
  // A browser would otherwise keep the line as wide as its longest word.
  code: {flex: 1, minWidth: 0},
  heading: {paddingHorizontal: 12, paddingVertical: 2},
  added: {backgroundColor: colors.added},
  removed: {backgroundColor: colors.removed},
  addedWord: {backgroundColor: colors.addedWord},
  removedWord: {backgroundColor: colors.removedWord},
  context: {backgroundColor: colors.card},
  hunk: {backgroundColor: colors.hunk},
  note: {backgroundColor: colors.card},
}));
