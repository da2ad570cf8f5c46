import {useNavigation} from '@react-navigation/native';
import {useRecyclingState} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Touchable} from 'src/components/buttons/Touchable';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {useSheetHost} from 'src/contexts/SheetHost';
import {type ListedDraft, describeDraft} from 'src/domain/composer/draftList';
import {useShare} from 'src/hooks/useShare';
import {draftDiscarded} from 'src/redux/composer/draftsSlice';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

const EXCERPT_LENGTH = 500;

export function DraftRow({draft}: {draft: ListedDraft}): ReactElement {
  const styles = useStyles();
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const sheets = useSheetHost();
  const {copy} = useShare();
  const {key, title, body, target, unconfirmed} = draft;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [key]);
  const place = describeDraft(draft);
  const text = [title, body].filter(Boolean).join('\n\n');
  const excerpt = text.slice(0, EXCERPT_LENGTH).trim();

  function open(): void {
    if (target) navigation.navigate('Composer', target);
    // With nowhere to send it, the row shows all of the text.
    else setIsExpanded(!isExpanded);
  }

  function discard(): void {
    sheets.confirm({
      title: 'Discard this draft?',
      message: `${place}. Its text cannot be brought back.`,
      confirmLabel: 'Discard draft',
      isDestructive: true,
      onConfirm: () => dispatch(draftDiscarded({key})),
    });
  }

  return (
    <View role="group" aria-label={place} style={styles.row}>
      <Touchable
        label={`${place}: ${excerpt}`}
        style={styles.words}
        onPress={open}>
        {!!target?.threadTitle && (
          <Text numberOfLines={2} style={styles.title}>
            <InlineText text={target.threadTitle} />
          </Text>
        )}
        <Text variant="small" color="secondary">
          {place}
        </Text>
        {!!text && (
          <Text numberOfLines={isExpanded ? undefined : 5}>
            {isExpanded ? text : excerpt}
          </Text>
        )}
        {unconfirmed && (
          <Text variant="small" color="warning">
            GitHub has not confirmed the last send.
          </Text>
        )}
      </Touchable>
      <View style={styles.actions}>
        {!!text && (
          <Button
            compact
            kind="link"
            label="Copy"
            onPress={() => void copy(text, 'Draft copied')}
          />
        )}
        <Button compact kind="link" label="Discard" onPress={discard} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  words: {
    gap: 4,
    minHeight: TOUCH_TARGET,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
  },
  title: fonts.medium,
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
}));
