import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, Octicon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import type {Look} from 'src/components/labels/stateLook';
import type {ColorName} from 'src/theme/colors';

const GAP = 6;
const CHECKS_ICON = 12;

type Props = {
  place: string;
  note: string;
  noteColor: ColorName;
  hasDraft: boolean;
  opensOutside: boolean;
  checks?: Look | null;
};

/** A row's last line: where it is from, why it is here, and its checks. */
export function RowFoot({
  place,
  note,
  noteColor,
  hasDraft,
  opensOutside,
  checks,
}: Props): ReactElement {
  return (
    <View style={styles.foot}>
      <Text
        variant="caption"
        color="secondary"
        numberOfLines={1}
        ellipsizeMode="middle">
        {place}
        {!!place && !!note && ' ·'}
      </Text>
      <View style={[styles.tail, !checks && styles.reserved]}>
        <Text
          variant="caption"
          color={noteColor}
          numberOfLines={1}
          style={styles.note}>
          {note}
          {hasDraft && (
            <Text variant="caption" color="secondary">
              {' '}
              · Draft reply
            </Text>
          )}
        </Text>
        {opensOutside && (
          <View style={styles.mark}>
            <Icon name="open-outline" color="secondary" size={13} />
          </View>
        )}
        {checks && (
          <View aria-hidden style={styles.room}>
            <View style={styles.checks}>
              <View style={styles.mark}>
                <Octicon
                  name={checks.icon}
                  color={checks.color}
                  size={CHECKS_ICON}
                />
              </View>
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {checks.name}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
  tail: {flexDirection: 'row', flexGrow: 1, maxWidth: '100%', gap: GAP},
  note: {flexShrink: 1},
  // Checks arrive late and take only spare room. Words that do not fit wrap out of sight.
  room: {flexGrow: 1, minWidth: CHECKS_ICON, overflow: 'hidden'},
  reserved: {paddingRight: GAP + CHECKS_ICON},
  checks: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
  },
  mark: {height: '100%', justifyContent: 'center'},
});
