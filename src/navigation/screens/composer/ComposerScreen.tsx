import {type ReactElement, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Field} from 'src/components/inputs/Field';
import {useSheetHost} from 'src/contexts/SheetHost';
import {
  initialWriting,
  isSameWriting,
  validateDraft,
} from 'src/domain/composer/draft';
import type {ScreenProps} from 'src/navigation/routes';
import {useIsOnline} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

import {BodyEditor} from './components/BodyEditor';
import {ComposerHeader} from './components/ComposerHeader';
import {Notices} from './components/Notices';
import {Preview} from './components/Preview';
import {useDraft} from './hooks/useDraft';
import {useSend} from './hooks/useSend';

export function ComposerScreen({
  route: {params: target},
}: ScreenProps<'Composer'>): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  const sheets = useSheetHost();
  const isOnline = useIsOnline();
  const {writing, isOverflowing, change, saveNow} = useDraft(target);
  const {isSending, failure, send} = useSend(target);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const {canSend, titleError, counter} = validateDraft(target, writing);
  const isIssue = target.kind === 'issue';
  const isEdit = target.kind === 'edit';

  function submit(): void {
    // A save that came after the send would bring the draft back.
    saveNow();
    send(writing);
  }

  function discard(): void {
    sheets.confirm({
      title: 'Discard your changes?',
      message: 'The text goes back to what is on GitHub.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: () => change(initialWriting(target)),
    });
  }

  return (
    <View style={[styles.fill, {paddingTop: top, paddingBottom: bottom}]}>
      {/* Android too: an edge-to-edge window does not shrink for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ComposerHeader target={target}>
          {isEdit && !isSameWriting(writing, initialWriting(target)) && (
            <IconButton
              label="Discard changes"
              icon="arrow-undo-outline"
              disabled={isSending}
              onPress={discard}
            />
          )}
          <IconButton
            label={isPreviewing ? 'Write' : 'Preview'}
            icon={isPreviewing ? 'create-outline' : 'eye-outline'}
            onPress={() => setIsPreviewing(!isPreviewing)}
          />
          <Button
            compact
            label={isEdit ? 'Save' : 'Send'}
            disabled={!canSend || !isOnline}
            busy={isSending}
            style={styles.send}
            onPress={submit}
          />
        </ComposerHeader>
        <Notices
          isOverflowing={isOverflowing}
          failure={failure}
          onRetry={canSend ? submit : undefined}
        />
        {isIssue && (
          <View style={styles.title}>
            <Field
              autoFocus
              isLabelHidden
              label="Title"
              placeholder="Title"
              value={writing.title}
              error={titleError}
              readOnly={isSending}
              onChangeText={title => change({title})}
            />
          </View>
        )}
        {isPreviewing ? (
          <Preview repo={target.repo} body={writing.body} />
        ) : (
          <BodyEditor
            repo={target.repo}
            label={isIssue ? 'Description' : 'Comment'}
            placeholder={isIssue ? 'Describe the issue' : 'Write a comment'}
            text={writing.body}
            counter={counter}
            autoFocus={!isIssue}
            readOnly={isSending}
            onChange={body => change({body})}
          />
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  send: {marginLeft: 4, minWidth: 72},
  title: {paddingHorizontal: GUTTER, paddingTop: 12},
});
