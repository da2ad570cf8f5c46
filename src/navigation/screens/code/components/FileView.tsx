import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {Text} from 'src/components/labels/Text';
import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';
import {fileRows} from 'src/domain/repository/fileRows';
import {ColoredCode} from 'src/markdown/code/ColoredCode';
import {languageOf} from 'src/markdown/code/colorLines';
import {textStyles} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

const DIGIT_WIDTH = textStyles.code.fontSize * 0.65;

/** `line` is the one that a link pointed at. */
type Props = {path: string; text: string; line?: number};

export function FileView({path, text, line}: Props): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const rows = useMemo(() => fileRows(text), [text]);
  if (!rows.length)
    return <EmptyState picture="document-outline" title="This file is empty" />;

  const language = languageOf(path);
  const width = String(rows.length).length * DIGIT_WIDTH * fontScale;
  const linked = line ? rows.findIndex(row => row.line === line) : -1;
  return (
    <FlashList
      testID="file"
      tabIndex={0}
      {...STILL_ON_TAP}
      data={rows}
      initialScrollIndex={linked > 0 ? linked : undefined}
      contentContainerStyle={{paddingTop: 8, paddingBottom: bottom + 8}}
      renderItem={({item, index}) => (
        <View
          testID="file-row"
          style={[styles.row, index === linked && styles.linked]}>
          <Text
            variant="code"
            color="secondary"
            style={[styles.number, {width}]}>
            {item.line}
          </Text>
          <ColoredCode
            selectable
            code={item.text}
            language={language}
            style={styles.code}
          />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', gap: 12, paddingHorizontal: 12},
  linked: {backgroundColor: colors.accentWash},
  number: {textAlign: 'right', userSelect: 'none'},
  code: {flex: 1},
}));
