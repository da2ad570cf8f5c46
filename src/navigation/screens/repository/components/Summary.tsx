import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'src/components/labels/Text';
import type {Repository} from 'src/domain/repository/types';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

export function Summary({repository}: {repository: Repository}): ReactElement {
  const {repo, description, stars, isPrivate, isArchived} = repository;
  const styles = useStyles();
  const facts = [
    repo,
    `${stars.toLocaleString()} ${stars === 1 ? 'star' : 'stars'}`,
    isPrivate && 'Private',
    isArchived && 'Archived',
  ];
  return (
    <View style={styles.summary}>
      {!!description && <Text>{description}</Text>}
      <Text variant="small" color="secondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  summary: {
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.strip,
  },
}));
