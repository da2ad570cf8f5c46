import {type ReactElement, memo} from 'react';
import {PixelRatio, View} from 'react-native';

import {Octicon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {CHECK_LOOKS} from 'src/components/labels/stateLook';
import {SwipeRow} from 'src/components/layout/SwipeRow';
import {
  type Notification,
  currentDetails,
  subjectOf,
} from 'src/domain/inbox/notification';
import {isForMe, plainName} from 'src/domain/inbox/vocabulary';
import {splitRepo, subjectLabel} from 'src/domain/subject';
import {shortAge} from 'src/domain/wording';
import {useNow} from 'src/hooks/useNow';
import {useAccountSelector, useIsOnline} from 'src/redux/store/hooks';
import {themedStyles} from 'src/theme/useColors';

import type {RowActions} from '../hooks/useRowActions';
import {rowLook} from '../rowLook';
import {ROW_COMMANDS, type RowCommand} from './RowMenu';

type Props = {row: Notification; isLast: boolean; actions: RowActions};

const SWIPE_HINT = {label: 'Read', icon: 'checkmark'} as const;

export const InboxRow = memo(function InboxRow({
  row,
  isLast,
  actions,
}: Props): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const isOnline = useIsOnline();
  const details = useAccountSelector(state =>
    currentDetails(row, state.details.byId),
  );

  const subject = subjectOf(row);
  const look = rowLook(row, details);
  const checks = details?.checks && CHECK_LOOKS[details.checks];
  const {name} = splitRepo(row.repo);
  const place = subject
    ? name + subjectLabel(subject)
    : [name, look.name].filter(Boolean).join(' · ');
  const reason = plainName(row.reason);
  const age = row.updatedAt ? shortAge(row.updatedAt, now) : '';
  const latest = details && `${details.actor}: ${details.line}`;

  return (
    <View style={[styles.slot, isLast && styles.last]}>
      <SwipeRow
        testID={`inbox-row-${row.id}`}
        itemKey={row.id}
        label={[
          row.title,
          subject && look.name,
          place,
          reason,
          checks?.name,
          latest,
          age,
        ]
          .filter(Boolean)
          .join(', ')}
        swipeHint={SWIPE_HINT}
        onSwipe={() => actions.run('read', row)}
        onPress={() => actions.open(row)}
        onLongPress={() => actions.showMenu(row)}
        accessibilityActions={ROW_COMMANDS.filter(
          ({needsNetwork}) => isOnline || !needsNetwork,
        ).map(({name, label}) => ({name, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.run(nativeEvent.actionName as RowCommand, row)
        }
        style={styles.row}>
        <View style={styles.icon}>
          <Octicon name={look.icon} color={look.color} size={17} />
        </View>
        <View style={styles.words}>
          <View style={styles.top}>
            <Text
              numberOfLines={Math.ceil(2 * PixelRatio.getFontScale())}
              style={styles.title}>
              {row.title}
            </Text>
            <Text variant="caption" color="secondary" style={styles.age}>
              {age}
            </Text>
          </View>
          {/* The line is there before its words, so they move nothing. */}
          {subject && (
            <View>
              <Text variant="small">{'\u00A0'}</Text>
              <Text
                variant="small"
                color="secondary"
                numberOfLines={1}
                style={styles.latest}>
                <Text variant="small" color="secondary" style={styles.actor}>
                  {details?.actor}
                </Text>{' '}
                {details?.line}
              </Text>
            </View>
          )}
          <View style={styles.foot}>
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={1}
              ellipsizeMode="middle">
              {place}
              {!!reason && ' ·'}
            </Text>
            <View style={styles.tail}>
              <Text
                variant="caption"
                color={isForMe(row) ? 'accentInk' : 'secondary'}
                numberOfLines={1}
                style={styles.reason}>
                {reason}
              </Text>
              <View aria-hidden style={styles.room}>
                {checks && (
                  <View style={styles.checks}>
                    <View style={styles.mark}>
                      <Octicon
                        name={checks.icon}
                        color={checks.color}
                        size={12}
                      />
                    </View>
                    <Text variant="caption" color="secondary" numberOfLines={1}>
                      {checks.name}
                    </Text>
                  </View>
                )}
              </View>
            </View>
          </View>
        </View>
      </SwipeRow>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  slot: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  last: {borderBottomLeftRadius: 8, borderBottomRightRadius: 8},
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
  icon: {width: 18, paddingTop: 2},
  words: {flex: 1, gap: 1},
  top: {flexDirection: 'row', gap: 8},
  title: {flex: 1, fontWeight: '500'},
  age: {minWidth: 28, paddingTop: 2, textAlign: 'right'},
  latest: {position: 'absolute', left: 0, right: 0},
  actor: {fontWeight: '600'},
  foot: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
  tail: {flexDirection: 'row', flexGrow: 1, maxWidth: '100%', gap: 6},
  reason: {flexShrink: 1},
  // Checks arrive late and take only spare room. Words that do not fit wrap out of sight.
  room: {flexGrow: 1, minWidth: 12, overflow: 'hidden'},
  checks: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
  },
  mark: {height: '100%', justifyContent: 'center'},
}));
