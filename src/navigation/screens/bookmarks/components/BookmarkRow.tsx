import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {stateLook} from 'src/components/labels/stateLook';
import {SwipeRow} from 'src/components/layout/SwipeRow';
import {type Bookmark, bookmarkedSubject} from 'src/domain/bookmark';
import {subjectLabel} from 'src/domain/subject';
import {SUBJECT_TYPES} from 'src/domain/subjectTypes';
import {useRemoveBookmark} from 'src/hooks/useBookmark';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

const REPOSITORY = {name: 'Repository', icon: 'repo'} as const;
const HINT = {label: 'Remove', icon: 'trash-outline'} as const;

export function BookmarkRow({bookmark}: {bookmark: Bookmark}): ReactElement {
  const styles = useStyles();
  const removeBookmark = useRemoveBookmark();
  const navigation = useNavigation();
  const {nodeId, repo, title, state} = bookmark;
  const subject = bookmarkedSubject(bookmark);
  const {name, icon} = subject ? SUBJECT_TYPES[subject.type] : REPOSITORY;
  const look = subject && state && stateLook(state, subject.type);
  const detail = [name, subject && repo + subjectLabel(subject), look?.name]
    .filter(Boolean)
    .join(' · ');

  function open(): void {
    if (subject) navigation.navigate('Thread', subject);
    else navigation.navigate('Repository', {repo});
  }

  const remove = (): void => removeBookmark(bookmark);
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
      <Octicon name={look?.icon ?? icon} color={look?.color} size={18} />
      <View style={styles.words}>
        <Text numberOfLines={2} style={styles.title}>
          <InlineText text={title} />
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
  title: fonts.medium,
}));
