import {useNavigation} from '@react-navigation/native';
import {type ReactElement, memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {IconButton} from 'src/components/buttons/IconButton';
import {Touchable} from 'src/components/buttons/Touchable';
import {Avatar} from 'src/components/labels/Avatar';
import {Text} from 'src/components/labels/Text';
import {hapticTick} from 'src/device/haptics';
import type {Card} from 'src/domain/inbox/cards';
import {clearCard} from 'src/redux/inbox/actions';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

type Props = {card: Card};

const isSameCard = ({card: a}: Props, {card: b}: Props): boolean =>
  a.repo === b.repo &&
  a.rows.length === b.rows.length &&
  shallowEqual(a.rows, b.rows);

export const CardHeader = memo(function CardHeader({
  card: {repo, rows},
}: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const name = repo || 'Other';
  function clear(): void {
    hapticTick();
    dispatch(clearCard(rows));
  }
  return (
    <View style={styles.strip}>
      <Touchable
        label={`${name}, ${rows.length} unread`}
        disabled={!repo}
        onPress={() => navigation.navigate('Repository', {repo})}
        style={styles.repo}>
        <Avatar square name={name} url={rows[0]?.avatarUrl} size={24} />
        <Text variant="small" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="small" color="secondary">
          {rows.length}
        </Text>
      </Touchable>
      <IconButton
        label={`Clear ${name}`}
        icon="checkmark-done"
        size={20}
        color="secondary"
        onPress={clear}
      />
    </View>
  );
}, isSameCard);

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    marginTop: 10,
    borderWidth: 1,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    borderColor: colors.border,
    backgroundColor: colors.strip,
  },
  repo: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
  },
  name: {flexShrink: 1, fontWeight: '600'},
}));
