import {useNavigation} from '@react-navigation/native';
import {type ReactElement, memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {IconButton} from 'src/components/buttons/IconButton';
import {Touchable} from 'src/components/buttons/Touchable';
import {Avatar} from 'src/components/labels/Avatar';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {useSheetHost} from 'src/contexts/SheetHost';
import {hapticTick} from 'src/device/haptics';
import type {Card} from 'src/domain/inbox/cards';
import {clearCard} from 'src/redux/inbox/sweeps';
import {foldToggled} from 'src/redux/inbox/viewSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {CardMenu} from './CardMenu';

export const CARD_GAP = 10;

const MENU_ACTION = [{name: 'menu', label: 'Rules and unwatch'}];

type Props = {
  card: Card;
  isFolded: boolean;
  /** Called before its rows go, by being folded or cleared. */
  onCollapse?: () => void;
};

const isSameCard = (
  {card: a, isFolded}: Props,
  {card: b, ...next}: Props,
): boolean =>
  isFolded === next.isFolded &&
  !next.onCollapse &&
  a.repo === b.repo &&
  a.rows.length === b.rows.length &&
  shallowEqual(a.rows, b.rows);

export const CardHeader = memo(function CardHeader({
  card: {repo, rows},
  isFolded,
  onCollapse,
}: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const sheets = useSheetHost();
  const isSnoozed = useAccountSelector(
    state => state.inboxView.filter === 'snoozed',
  );
  const name = repo || 'Other';
  const clear = useLatestCallback(() => {
    hapticTick();
    onCollapse?.();
    dispatch(clearCard(rows));
  });
  function toggleFold(): void {
    onCollapse?.();
    dispatch(foldToggled(repo));
  }
  function showMenu(): void {
    if (repo) sheets.open({title: repo, body: <CardMenu repo={repo} />});
  }
  return (
    <View style={[styles.strip, isFolded && styles.folded]}>
      <Touchable
        label={`${name}, ${rows.length} ${isSnoozed ? 'snoozed' : 'unread'}`}
        disabled={!repo}
        onPress={() => navigation.navigate('Repository', {repo})}
        onLongPress={showMenu}
        accessibilityActions={MENU_ACTION}
        onAccessibilityAction={showMenu}
        style={styles.repo}>
        <Avatar square name={name} url={rows[0]?.avatarUrl} size={24} />
        <Text variant="small" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="small" color="secondary">
          {rows.length}
        </Text>
      </Touchable>
      <Touchable
        label={`${isFolded ? 'Unfold' : 'Fold'} ${name}`}
        aria-expanded={!isFolded}
        onPress={toggleFold}
        onLongPress={showMenu}
        style={styles.fold}>
        <Icon
          name={isFolded ? 'chevron-forward' : 'chevron-down'}
          size={16}
          color="secondary"
        />
      </Touchable>
      {/* No sweep takes a snoozed row. */}
      {!isSnoozed && (
        <IconButton
          label={`Clear ${name}`}
          icon="checkmark-done"
          size={20}
          color="secondary"
          onPress={clear}
        />
      )}
    </View>
  );
}, isSameCard);

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    borderColor: colors.border,
    backgroundColor: colors.strip,
  },
  folded: {marginBottom: CARD_GAP, borderRadius: 8},
  fold: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    paddingLeft: 8,
  },
  repo: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
  },
  name: {flexShrink: 1, ...fonts.semibold},
}));
