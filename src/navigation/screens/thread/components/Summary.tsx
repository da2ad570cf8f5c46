import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {CHECK_LOOKS, stateLook} from 'src/components/labels/stateLook';
import {useSheetHost} from 'src/contexts/SheetHost';
import {diffOf} from 'src/domain/files/source';
import {refOf} from 'src/domain/subject';
import {pullOf} from 'src/domain/thread/pull';
import type {Thread} from 'src/domain/thread/types';
import {ThreadDetails} from 'src/navigation/conversation/ThreadDetails';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

import {ChecksSheet} from './ChecksSheet';

/** Stays above the list, since a thread often opens far from its top. */
export function Summary({thread}: {thread: Thread}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const sheets = useSheetHost();
  const {title, opening, locked} = thread;
  const pull = pullOf(thread);
  const state = thread.status
    ? {...stateLook('open', thread.type), ...thread.status}
    : stateLook(thread.state, thread.type);
  const checks = pull?.checks && CHECK_LOOKS[pull.checks.state];
  const about = [
    opening.author.login,
    pull && `${pull.headRef} → ${pull.baseRef}`,
    locked && 'Locked',
  ].filter(Boolean);

  function showDetails(): void {
    const body = (
      <View style={styles.sheet}>
        <ThreadDetails thread={thread} isFull />
      </View>
    );
    sheets.open({title: 'Details', body});
  }
  function showChecks(): void {
    sheets.open({
      title: 'Checks',
      body: <ChecksSheet subject={refOf(thread)} pullId={thread.id} />,
    });
  }

  return (
    <View style={[styles.summary, !diffOf(thread) && styles.ruled]}>
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        numberOfLines={2}>
        <InlineText text={title} />
      </Text>
      <View style={styles.line}>
        <View style={[styles.chip, {backgroundColor: colors[state.color]}]}>
          <Octicon name={state.icon} size={13} color="onState" />
          <Text
            testID="thread-state"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            variant="small"
            color="onState">
            {state.name}
          </Text>
        </View>
        <Touchable
          label="Details"
          onPress={showDetails}
          style={[styles.target, styles.about]}>
          <Text
            variant="small"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.shrink}>
            {about.join(' · ')}
          </Text>
          <Octicon name="chevron-down" size={14} />
        </Touchable>
        {checks && (
          <Touchable
            label={checks.name}
            onPress={showChecks}
            style={styles.target}>
            <Octicon name={checks.icon} size={14} color={checks.color} />
            <Text
              variant="small"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              color={checks.color}>
              {checks.name}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  summary: {paddingHorizontal: GUTTER, backgroundColor: colors.page},
  // With no tabs below it, it would run into a white bubble.
  ruled: {borderBottomWidth: 1, borderBottomColor: colors.border},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: 999,
  },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
  },
  about: {flex: 1, minWidth: 80},
  shrink: {flexShrink: 1},
  sheet: {paddingHorizontal: GUTTER},
}));
