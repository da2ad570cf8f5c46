import type {ReactElement} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {
  REACTIONS,
  REACTION_TYPES,
  type ReactionType,
} from 'src/domain/reaction';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {componentText} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {Touchable} from './Touchable';

/**
 * Eight 44-point targets fit in this width; a narrower phone gets two rows of
 * four.
 */
const ONE_ROW_WIDTH = 360;

type Props = {
  label: string;
  /** One reaction makes it a single choice; a list makes each a toggle. */
  chosen: ReactionType | readonly ReactionType[];
  onPick: (reaction: ReactionType) => void;
  disabled?: boolean;
};

/** GitHub's eight reactions. */
export function EmojiRow({
  label,
  chosen,
  onPick,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const isSingle = typeof chosen === 'string';
  const isNarrow = useWindowDimensions().width < ONE_ROW_WIDTH;
  return (
    <View
      role={isSingle ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.row, isNarrow && styles.twoRows]}>
      {REACTION_TYPES.map(type => {
        const isOn = isSingle ? chosen === type : chosen.includes(type);
        return (
          <Touchable
            key={type}
            role={isSingle ? 'radio' : 'checkbox'}
            aria-checked={isOn}
            label={REACTIONS[type].name}
            disabled={disabled}
            onPress={() => onPick(type)}
            style={[styles.emoji, isOn && styles.on]}>
            <Text allowFontScaling={false} style={styles.glyph}>
              {REACTIONS[type].emoji}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  twoRows: {alignSelf: 'center', width: 288, columnGap: 20, rowGap: 4},
  emoji: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  on: {
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  glyph: componentText.emoji,
}));
