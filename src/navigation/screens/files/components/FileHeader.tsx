import {type ReactElement, memo} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {toggleStateProps} from 'src/components/buttons/toggleStateProps';
import {Icon, Octicon} from 'src/components/labels/Icon';
import {ShortenedText} from 'src/components/labels/ShortenedText';
import {Text} from 'src/components/labels/Text';
import {fileName} from 'src/domain/files/fileChange';
import type {FileHeaderRow} from 'src/domain/files/rows';
import {counted} from 'src/domain/wording';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

/** The same at every text size, so that a row can be placed just under it. */
export const FILE_HEADER_HEIGHT = TOUCH_TARGET + 2;

type Props = {
  row: FileHeaderRow;
  onFold(row: FileHeaderRow): void;
  onTick?(row: FileHeaderRow): void;
};

const CAPPED = {numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE};

export const FileHeader = memo(function FileHeader({
  row,
  onFold,
  onTick,
}: Props): ReactElement {
  const styles = useStyles();
  const {file, isFolded, isViewed, threadCount, hasNew} = row;
  const {path, previousPath, additions, deletions} = file;
  const name = fileName(path);
  const counts = [additions && `+${additions}`, deletions && `−${deletions}`];
  const label = [
    path,
    previousPath && `was ${previousPath}`,
    counted(additions, 'addition'),
    counted(deletions, 'deletion'),
    threadCount && counted(threadCount, 'thread'),
    hasNew && 'new replies',
  ];
  const threadColor = hasNew ? 'accentInk' : 'secondary';
  return (
    <View style={styles.header}>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        aria-expanded={!isFolded}
        onPress={() => onFold(row)}
        style={[styles.fold, !onTick && styles.alone]}>
        <Icon
          name={isFolded ? 'chevron-forward' : 'chevron-down'}
          size={16}
          color="secondary"
        />
        <View style={styles.path}>
          <ShortenedText
            variant="code"
            {...CAPPED}
            start={path.slice(0, -name.length)}
            end={name}
          />
        </View>
        {threadCount > 0 && (isFolded || hasNew) && (
          <View style={styles.threads}>
            <Octicon name="comment" size={13} color={threadColor} />
            <Text variant="caption" color={threadColor} {...CAPPED}>
              {threadCount}
            </Text>
          </View>
        )}
        <Text
          variant="caption"
          color="secondary"
          {...CAPPED}
          style={styles.counts}>
          {counts.filter(Boolean).join(' ')}
        </Text>
      </Touchable>
      {onTick && (
        <Touchable
          label={`Viewed ${path}`}
          {...toggleStateProps(isViewed)}
          onPress={() => onTick(row)}
          style={styles.tick}>
          <Icon
            name={isViewed ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isViewed ? 'accent' : 'secondary'}
          />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    height: FILE_HEADER_HEIGHT,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.strip,
  },
  fold: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
  },
  alone: {paddingRight: 12},
  path: {flex: 1},
  threads: {flexDirection: 'row', alignItems: 'center', gap: 3},
  counts: {flexShrink: 0},
  tick: {width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
}));
