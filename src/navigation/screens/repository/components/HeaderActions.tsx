import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {toggleStateProps} from 'src/components/buttons/toggleStateProps';
import type {Repository} from 'src/domain/repository/types';
import {useBookmark} from 'src/hooks/useBookmark';
import {useIsOnline} from 'src/redux/store/hooks';

export function HeaderActions({
  repository,
}: {
  repository: Repository;
}): ReactElement {
  const {id, repo, hasIssues, isArchived} = repository;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {isBookmarked, toggle} = useBookmark({
    nodeId: id,
    kind: 'repo',
    repo,
    number: null,
    title: repo,
  });
  return (
    <View style={styles.actions}>
      {hasIssues && !isArchived && (
        <IconButton
          label="New issue"
          icon="create-outline"
          disabled={!isOnline}
          onPress={() => navigation.navigate('Composer', {kind: 'issue', repo})}
        />
      )}
      <IconButton
        label="Bookmark"
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        color={isBookmarked ? 'accent' : 'ink'}
        onPress={toggle}
        {...toggleStateProps(isBookmarked)}
      />
    </View>
  );
}

const styles = StyleSheet.create({actions: {flexDirection: 'row'}});
