import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Octicon, type OcticonName} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {SwipeRow} from 'src/components/layout/SwipeRow';
import type {Bookmark} from 'src/domain/bookmark';
import {bookmarkRemoved} from 'src/redux/bookmarks/bookmarksSlice';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

const KINDS: Record<Bookmark['kind'], {name: string; icon: OcticonName}> = {
  repo: {name: 'Repository', icon: 'repo'},
  issue: {name: 'Issue', icon: 'issue-opened'},
  pr: {name: 'Pull request', icon: 'git-pull-request'},
};

const HINT = {label: 'Remove', icon: 'trash-outline'} as const;

export function BookmarkRow({bookmark}: {bookmark: Bookmark}): ReactElement {
  const styles = useStyles();
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const {nodeId, kind, repo, number, title} = bookmark;
  const {name, icon} = KINDS[kind];
  const detail = number === null ? name : `${name} · ${repo}#${number}`;

  function open(): void {
    if (number === null) navigation.navigate('Repository', {repo});
    else navigation.navigate('Thread', {repo, number});
  }

  const remove = (): void => void dispatch(bookmarkRemoved(bookmark));
  return (
    <SwipeRow
      itemKey={nodeId}
      label={`${title}, ${detail}`}
      swipeHint={HINT}
      style={styles.row}
      onSwipe={remove}
      onPress={open}
      trailing={
        <IconButton
          label={`Remove ${title}`}
          icon="close"
          size={20}
          color="secondary"
          onPress={remove}
        />
      }>
      <Octicon name={icon} size={18} />
      <View style={styles.words}>
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </View>
    </SwipeRow>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    paddingLeft: GUTTER,
    paddingRight: GUTTER + TOUCH_TARGET,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  words: {flex: 1},
  title: {fontWeight: '500'},
}));
