import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Avatar} from 'src/components/labels/Avatar';
import {Octicon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import type {FoundRepository} from 'src/domain/search';
import {counted} from 'src/domain/wording';
import {GUTTER} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

type Props = {found: FoundRepository; onPress: () => void};

export function ResultRow({found, onPress}: Props): ReactElement {
  const styles = useStyles();
  const {repo, ownerAvatarUrl, description, stars, isPrivate} = found;
  const spoken = [
    repo,
    isPrivate && 'Private',
    description,
    counted(stars, 'star'),
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}>
      <Avatar square name={repo} url={ownerAvatarUrl} size={32} />
      <View style={styles.words}>
        <Text style={styles.name}>{repo}</Text>
        {!!description && (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {description}
          </Text>
        )}
        <View style={styles.facts}>
          <Octicon name="star" size={12} />
          <Text variant="caption" color="secondary">
            {stars.toLocaleString()}
            {isPrivate && ' · Private'}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  words: {flex: 1, gap: 2},
  name: fonts.semibold,
  facts: {flexDirection: 'row', alignItems: 'center', gap: 4},
}));
