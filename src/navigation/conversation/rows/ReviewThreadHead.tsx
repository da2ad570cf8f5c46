import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import type {ReviewThread} from 'src/domain/thread/types';
import {counted} from 'src/domain/wording';
import {ColoredCode} from 'src/markdown/code/ColoredCode';
import {languageOf} from 'src/markdown/code/colorLines';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {useRowContext} from './RowContext';
import {Tag} from './Tag';
import {useBubbleStyles} from './bubble';

function Hunk({hunk, path}: Pick<ReviewThread, 'hunk' | 'path'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hunk}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.lines}>
        <View style={styles.lines}>
          {hunk.map((line, index) => (
            <ColoredCode
              key={index}
              code={`${line[0]} ${line.slice(1)}`}
              language={languageOf(path)}
              style={[
                styles.line,
                line[0] === '+' && styles.added,
                line[0] === '-' && styles.removed,
              ]}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

type Props = {thread: ReviewThread; isFolded?: boolean};

export function ReviewThreadHead({thread, isFolded}: Props): ReactElement {
  const styles = useStyles();
  const bubble = useBubbleStyles();
  const {setOpen} = useRowContext();
  const {id, path, hunk, isResolved, isOutdated, comments} = thread;
  const line = thread.line ?? thread.originalLine;
  const place = line ? `${path}:${line}` : path;
  const state = isResolved ? 'Resolved' : 'Outdated';
  const name = (
    <Text variant="code" color="secondary" style={styles.place}>
      {place}
    </Text>
  );
  return (
    <View style={[bubble.part, bubble.top, isFolded && bubble.bottom]}>
      {isFolded === undefined ? (
        <View style={styles.title}>{name}</View>
      ) : (
        <Touchable
          label={`${state} thread on ${place}, ${counted(comments.length, 'comment')}`}
          aria-expanded={!isFolded}
          onPress={() => setOpen(id, isFolded)}
          style={styles.title}>
          <View style={styles.words}>
            {name}
            {isOutdated && <Tag name="Outdated" color="warning" />}
            {isResolved && <Tag name="Resolved" color="open" />}
          </View>
          <Icon
            name={isFolded ? 'chevron-down' : 'chevron-up'}
            size={18}
            color="secondary"
          />
        </Touchable>
      )}
      {!isFolded && hunk.length > 0 && (
        <Hunk key={id} hunk={hunk} path={path} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  place: {flexGrow: 1, flexShrink: 1},
  hunk: {
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lines: {flexGrow: 1},
  line: {paddingHorizontal: 8},
  added: {backgroundColor: colors.added},
  removed: {backgroundColor: colors.removed},
}));
