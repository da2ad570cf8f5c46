import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {Text} from 'src/components/labels/Text';
import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';
import type {LineRange} from 'src/domain/repository/contents';
import {
  type FileRow,
  fileLines,
  fileRows,
} from 'src/domain/repository/fileRows';
import {TokenSpans} from 'src/markdown/code/TokenSpans';
import {sliceTokens} from 'src/markdown/code/colorFile';
import {languageOf} from 'src/markdown/code/colorLines';
import {useFileColors} from 'src/markdown/code/useFileColors';
import {textStyles} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

const DIGIT_WIDTH = textStyles.code.fontSize * 0.65;
/** Lines are coloured this far past the screen. */
const COLOR_AHEAD = 200;
/** Rows kept in view above the linked lines. */
const CONTEXT_ROWS = 3;

/** `linked` are the lines that a link pointed at. */
type Props = {path: string; text: string; linked?: LineRange};

export function FileView({path, text, linked}: Props): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const lines = useMemo(() => fileLines(text), [text]);
  const rows = useMemo(() => fileRows(lines), [lines]);
  const [colorUpTo, setColorUpTo] = useState(
    (linked?.first ?? 0) + COLOR_AHEAD,
  );
  const colored = useFileColors(lines, languageOf(path), colorUpTo);
  if (!rows.length)
    return <EmptyState picture="document-outline" title="This file is empty" />;

  const width = String(lines.length).length * DIGIT_WIDTH * fontScale;
  const start = linked
    ? rows.findIndex(row => row.line === linked.first) - CONTEXT_ROWS
    : 0;

  function renderRow({
    item: {line, offset, text: piece},
  }: {
    item: FileRow;
  }): ReactElement {
    const tokens = colored[line - 1];
    const isLinked = linked && line >= linked.first && line <= linked.last;
    return (
      <View testID="file-row" style={[styles.row, isLinked && styles.linked]}>
        <Text variant="code" color="secondary" style={[styles.number, {width}]}>
          {offset === 0 && line}
        </Text>
        <Text selectable variant="code" style={styles.code}>
          {tokens ? (
            <TokenSpans
              tokens={sliceTokens(tokens, offset, offset + piece.length)}
            />
          ) : (
            piece
          )}
        </Text>
      </View>
    );
  }

  return (
    <FlashList
      testID="file"
      tabIndex={0}
      {...STILL_ON_TAP}
      data={rows}
      initialScrollIndex={start > 0 ? start : undefined}
      contentContainerStyle={{paddingTop: 8, paddingBottom: bottom + 8}}
      onViewableItemsChanged={({viewableItems}) => {
        const last = viewableItems.at(-1)?.item.line ?? 0;
        if (last + COLOR_AHEAD / 2 > colorUpTo)
          setColorUpTo(last + COLOR_AHEAD);
      }}
      renderItem={renderRow}
    />
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', gap: 12, paddingHorizontal: 12},
  linked: {backgroundColor: colors.accentWash},
  number: {textAlign: 'right', userSelect: 'none'},
  // Without a minimum, a browser widens the text to fit its longest word.
  code: {flex: 1, minWidth: 0},
}));
