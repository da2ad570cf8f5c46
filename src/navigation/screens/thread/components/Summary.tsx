import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {CHECK_LOOKS, stateLook} from 'src/components/labels/stateLook';
import {useSheetHost} from 'src/contexts/SheetHost';
import {diffOf} from 'src/domain/files/source';
import {plainInlineText} from 'src/domain/inlineText';
import {refOf} from 'src/domain/subject';
import {pullOf} from 'src/domain/thread/pull';
import type {Thread} from 'src/domain/thread/types';
import {ThreadDetails} from 'src/navigation/conversation/ThreadDetails';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE, fonts} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

import {ChecksSheet} from './ChecksSheet';

/** One row that stays above the list, since a thread often opens far from its top. */
export function Summary({thread}: {thread: Thread}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const sheets = useSheetHost();
  const {title, locked} = thread;
  const pull = pullOf(thread);
  const state = thread.status
    ? {...stateLook('open', thread.type), ...thread.status}
    : stateLook(thread.state, thread.type);
  const checks = pull?.checks && CHECK_LOOKS[pull.checks.state];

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
        label={`${plainInlineText(title)}, ${locked ? 'locked, ' : ''}details`}
        onPress={showDetails}
        style={styles.details}>
        <Text
          role="heading"
          variant="small"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          numberOfLines={2}
          style={styles.title}>
          <InlineText text={title} />
        </Text>
        {locked && <Octicon name="lock" size={14} />}
        <Octicon name="chevron-down" size={14} />
      </Touchable>
      {checks && (
        <Touchable
          label={checks.name}
          onPress={showChecks}
          style={styles.checks}>
          <Octicon name={checks.icon} size={16} color={checks.color} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            color={checks.color}>
            Checks
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.page,
  },
  // With no tabs below it, it would run into a white bubble.
  ruled: {borderBottomWidth: 1, borderBottomColor: colors.border},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: 999,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
  },
  title: {flexShrink: 1, ...fonts.semibold},
  checks: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sheet: {paddingHorizontal: GUTTER},
}));
