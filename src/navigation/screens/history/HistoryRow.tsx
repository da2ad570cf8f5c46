import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import type {ClearedRow} from 'src/domain/inbox/history';
import {placeOf, titleOf} from 'src/domain/inbox/rowWords';
import {plainInlineText} from 'src/domain/inlineText';
import type {RowActions} from 'src/navigation/screens/inbox/hooks/useRowActions';
import {rowLook, titleLinesOf} from 'src/navigation/screens/inbox/rowLook';
import {GUTTER} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';

type Props = {row: ClearedRow; actions: RowActions};

export const HistoryRow = memo(function HistoryRow({
  row: {state, ...row},
  actions,
}: Props): ReactElement {
  const look = rowLook(row, state);
  const title = titleOf(row);
  const place = placeOf(row, row.repo);
  const name = plainInlineText(title);
  return (
    <View style={styles.row}>
      <Touchable
        label={`${name}, ${look.name}, ${place}`}
        onPress={() => actions.reopen(row)}
        style={styles.main}>
        <View style={styles.icon}>
          <Octicon name={look.icon} color={look.color} size={17} />
        </View>
        <View style={styles.words}>
          <Text numberOfLines={titleLinesOf(row)}>
            <InlineText text={title} />
          </Text>
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={1}
            ellipsizeMode="middle">
            {place}
          </Text>
        </View>
      </Touchable>
      <Touchable
        label={`Put back ${name}`}
        onPress={() => actions.run('putBack', row)}
        style={styles.putBack}>
        <Text
          variant="label"
          color="accentInk"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          Put back
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: GUTTER,
  },
  icon: {width: 18, paddingTop: 2},
  words: {flex: 1},
  putBack: {justifyContent: 'center', paddingHorizontal: GUTTER},
});
