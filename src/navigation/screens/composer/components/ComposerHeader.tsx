import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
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

type Props = {
  target: ComposerTarget;
  isPreviewing: boolean;
  isSending: boolean;
  canSend: boolean;
  /** Given while there are changes to discard. */
  onDiscard?: () => void;
  onTogglePreview: () => void;
  onSend: () => void;
};

/** Drawn in the screen, so that a keystroke never redraws the navigator. */
export const ComposerHeader = memo(function ComposerHeader({
  target,
  isPreviewing,
  isSending,
  canSend,
  onDiscard,
  onTogglePreview,
  onSend,
}: Props): ReactElement {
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
      {onDiscard && (
        <IconButton
          label="Discard changes"
          icon="arrow-undo-outline"
          disabled={isSending}
          onPress={onDiscard}
        />
      )}
      <IconButton
        label={isPreviewing ? 'Write' : 'Preview'}
        icon={isPreviewing ? 'create-outline' : 'eye-outline'}
        onPress={onTogglePreview}
      />
      <Button
        compact
        label={target.kind === 'edit' ? 'Save' : 'Send'}
        disabled={!canSend}
        busy={isSending}
        style={styles.send}
        onPress={onSend}
      />
    </View>
  );
});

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
  send: {marginLeft: 4, minWidth: 72},
}));
