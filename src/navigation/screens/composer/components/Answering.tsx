import {type ReactElement, memo, useMemo, useState} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {answeredComment} from 'src/domain/composer/answering';
import type {ComposerTarget} from 'src/domain/composer/target';
import type {Thread} from 'src/domain/thread/types';
import {plainWords} from 'src/markdown/parse/find';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {SourceText} from './SourceText';

const EXCERPT_LENGTH = 300;

type Props = {target: ComposerTarget; thread: Thread | null};

/** The thread and the post that the text answers. A tap shows all of the post. */
export const Answering = memo(function Answering({
  target,
  thread,
}: Props): ReactElement | null {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = thread?.title ?? target.threadTitle;
  const comment = thread && answeredComment(thread, target);
  const body = comment?.body ?? '';
  const words = useMemo(() => plainWords(body), [body]);
  if (!title) return null;
  const heading = (
    <Text
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
      <InlineText text={title} />
    </Text>
  );
  if (!comment) return <View style={styles.row}>{heading}</View>;

  const text = `${comment.author.login}: ${words}`;
  const excerpt = text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return (
    <>
      <Touchable
        testID="answering"
        label={`Answering ${excerpt}`}
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => setIsExpanded(!isExpanded)}>
        <View style={styles.words}>
          {heading}
          {!isExpanded && (
            <Text
              variant="small"
              color="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {excerpt}
            </Text>
          )}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="secondary"
        />
      </Touchable>
      {isExpanded && <SourceText text={text} />}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.chip,
  },
  words: {flex: 1},
}));
