import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ShortenedText, splitEnding} from 'src/components/labels/ShortenedText';
import {Text} from 'src/components/labels/Text';
import {
  type ComposerTarget,
  TARGET_NAMES,
  targetPlace,
} from 'src/domain/composer/target';
import {BackButton} from 'src/navigation/stack';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

type Props = {target: ComposerTarget; children: ReactNode};

/** Drawn in the screen, so that a keystroke never redraws the navigator. */
export function ComposerHeader({target, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.words}>
        <Text
          role="heading"
          variant="strong"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          numberOfLines={1}>
          {TARGET_NAMES[target.kind]}
        </Text>
        <ShortenedText
          variant="caption"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          color="secondary"
          ellipsizeMode="head"
          {...splitEnding(targetPlace(target))}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingRight: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  words: {flex: 1},
}));
