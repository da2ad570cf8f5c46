import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {commentOn} from 'src/domain/composer/allowedTargets';
import type {ThreadHeader} from 'src/domain/thread/types';
import {useComposerLink} from 'src/navigation/screens/composer/hooks/useComposerLink';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

export function CommentButton({thread}: {thread: ThreadHeader}): ReactElement {
  const styles = useStyles();
  const target = commentOn(thread);
  const {hasDraft, open} = useComposerLink(target);
  const label = hasDraft ? 'Continue your draft' : 'Write a comment';
  return (
    // The bar stays solid while a press dims its content.
    <View style={styles.bar}>
      {target ? (
        <Touchable label={label} style={styles.content} onPress={open}>
          {hasDraft && (
            <Icon name="create-outline" size={18} color="accentInk" />
          )}
          <Text
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            color={hasDraft ? 'accentInk' : 'secondary'}
            style={styles.text}>
            {label}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.content}>
          <Icon name="lock-closed-outline" size={18} color="secondary" />
          <Text
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            color="secondary"
            style={styles.text}>
            {thread.isArchived
              ? 'This repository is archived'
              : 'This conversation is locked'}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flex: 1,
    borderRadius: 16,
    backgroundColor: colors.card,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 14,
  },
  text: {flex: 1},
}));
