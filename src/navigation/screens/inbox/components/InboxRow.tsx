import {type ReactElement, memo} from 'react';
import {Text as NativeText, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {CHECK_LOOKS} from 'src/components/labels/stateLook';
import {SwipeRow} from 'src/components/layout/SwipeRow';
import {isForMe} from 'src/domain/inbox/forMe';
import {
  type Notification,
  currentDetails,
  issueOrPullOf,
  subjectOf,
} from 'src/domain/inbox/notification';
import {noteOf, placeOf, previewOf, titleOf} from 'src/domain/inbox/rowWords';
import {plainInlineText} from 'src/domain/inlineText';
import {describeType} from 'src/domain/subjectTypes';
import {shortAge} from 'src/domain/wording';
import {selectHasDraft} from 'src/redux/composer/drafts';
import {selectReminders} from 'src/redux/inbox/selectors';
import {useAccountSelector} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import type {RowActions} from '../hooks/useRowActions';
import type {RowSettings} from '../hooks/useRowSettings';
import type {RowCommand} from '../rowCommands';
import {rowLook, titleLinesOf} from '../rowLook';
import {CARD_GAP} from './CardHeader';
import {RowFoot} from './RowFoot';

type Props = {
  row: Notification;
  isLast: boolean;
  actions: RowActions;
  settings: RowSettings;
};

export const InboxRow = memo(function InboxRow({
  row,
  isLast,
  actions,
  settings,
}: Props): ReactElement {
  const styles = useStyles();
  const subject = subjectOf(row);
  const {details, reminder, hasDraft} = useAccountSelector(
    state => ({
      details: currentDetails(row, state.details.byId),
      reminder: selectReminders(state)[row.id],
      hasDraft: selectHasDraft(state, subject),
    }),
    shallowEqual,
  );

  const look = rowLook(row, details?.state);
  const isSecurity = describeType(row.type).group === 'security';
  const checks = details?.checks && CHECK_LOOKS[details.checks];
  const [title, place] = [titleOf(row), placeOf(row)];
  const note = noteOf(row, details, reminder);
  const usualColor = isForMe(row, details, reminder)
    ? 'accentInk'
    : 'secondary';
  const age = row.updatedAt ? shortAge(row.updatedAt, settings.now) : '';
  const preview = details ? previewOf(row, details) : '';
  const label = [
    title,
    subject && look.name,
    place,
    note,
    hasDraft && 'Draft reply',
    !subject && 'Opens on GitHub',
    checks?.name,
    preview && `${details?.actor}: ${preview}`,
    age,
  ];

  return (
    <SwipeRow
      testID={`inbox-row-${row.id}`}
      isStatic={settings.isLaunching}
      itemKey={row.id}
      label={plainInlineText(label.filter(Boolean).join(', '))}
      swipeHint={settings.swipeHint}
      rightSwipeHint={settings.rightSwipeHint}
      onSwipe={direction => actions.swipe(row, direction)}
      onPress={() => actions.open(row)}
      onLongPress={() => actions.showMenu(row)}
      accessibilityActions={
        settings.commands[reminder?.kind === 'snoozed' ? 'snoozed' : 'unread']
      }
      onAccessibilityAction={({nativeEvent}) =>
        actions.run(nativeEvent.actionName as RowCommand, row)
      }
      frameStyle={[styles.slot, isLast && styles.last]}
      style={[styles.row, isSecurity && styles.security]}>
      <Octicon
        name={look.icon}
        color={look.color}
        size={17}
        style={styles.icon}
      />
      <View style={styles.top}>
        <Text numberOfLines={titleLinesOf(row)} style={styles.title}>
          <InlineText text={title} />
        </Text>
        <Text variant="caption" color="secondary" style={styles.age}>
          {age}
        </Text>
      </View>
      {/* The line is there before its words, so they move nothing. */}
      {issueOrPullOf(row) && (
        <Text variant="small" color="secondary" numberOfLines={1}>
          <NativeText style={fonts.semibold}>{details?.actor}</NativeText>
          {'\u00A0'}
          <InlineText text={preview} />
        </Text>
      )}
      <RowFoot
        place={place}
        note={note}
        noteColor={isSecurity && !reminder ? 'danger' : usualColor}
        hasDraft={hasDraft}
        opensOutside={!subject}
        checks={checks}
      />
    </SwipeRow>
  );
});

const useStyles = themedStyles(colors => ({
  slot: {
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  security: {backgroundColor: colors.removed},
  last: {
    marginBottom: CARD_GAP,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
  },
  row: {gap: 1, paddingVertical: 10, paddingLeft: 40, paddingRight: 12},
  icon: {position: 'absolute', top: 12, left: 12},
  top: {flexDirection: 'row', gap: 8},
  title: {flex: 1, ...fonts.medium},
  age: {minWidth: 28, paddingTop: 2, textAlign: 'right'},
}));
