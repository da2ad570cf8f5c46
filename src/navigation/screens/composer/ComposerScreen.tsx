import {type ReactElement, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import {Banner} from 'src/components/indicators/Banner';
import {Field} from 'src/components/inputs/Field';
import {useSheetHost} from 'src/contexts/SheetHost';
import {
  initialWriting,
  isSameWriting,
  validateDraft,
} from 'src/domain/composer/draft';
import type {ComposerTarget} from 'src/domain/composer/target';
import type {ScreenProps} from 'src/navigation/routes';
import {useIsOnline} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

import {Answering} from './components/Answering';
import {BodyEditor} from './components/BodyEditor';
import {ComposerHeader} from './components/ComposerHeader';
import {Notices} from './components/Notices';
import {Preview} from './components/Preview';
import {ReviewOptions} from './components/ReviewOptions';
import {SourceText} from './components/SourceText';
import {useDraft} from './hooks/useDraft';
import {useSelection} from './hooks/useSelection';
import {useSend} from './hooks/useSend';
import {useTargetThread} from './hooks/useTargetThread';

const COMMENT_FIELD = {label: 'Comment', placeholder: 'Write a comment'};
const BODY_FIELDS: Partial<
  Record<ComposerTarget['kind'], typeof COMMENT_FIELD>
> = {
  issue: {label: 'Description', placeholder: 'Describe the issue'},
  review: {
    label: 'Summary',
    placeholder: 'Write a summary. An approval needs none.',
  },
};

export function ComposerScreen({
  navigation,
  route: {params: target},
}: ScreenProps<'Composer'>): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  const sheets = useSheetHost();
  const isOnline = useIsOnline();
  const {writing, isOverflowing, change, saveNow} = useDraft(target);
  const {isSending, failure, newerBody, send} = useSend(target);
  const thread = useTargetThread(target);
  const editor = useSelection(writing.body, body => change({body}));
  const [isPreviewing, setIsPreviewing] = useState(false);
  const {canSend, titleError, counter} = validateDraft(target, writing);
  const isIssue = target.kind === 'issue';
  const canDiscard =
    target.kind === 'edit' && !isSameWriting(writing, initialWriting(target));

  function submit(replaces?: string): void {
    // A save that came after the send would bring the draft back.
    saveNow();
    send(writing, replaces);
  }

  // Stable, so that a keystroke redraws only the field.
  const sendWriting = useLatestCallback(() => submit());
  const discard = useLatestCallback(() => {
    sheets.confirm({
      title: 'Discard your changes?',
      message: 'The text goes back to what is on GitHub.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm() {
        change(initialWriting(target));
        // The thread has the newer text, and this screen has only the older.
        if (newerBody !== undefined) navigation.goBack();
      },
    });
  });
  const togglePreview = useLatestCallback(() => {
    editor.restore();
    setIsPreviewing(!isPreviewing);
  });

  return (
    <View style={[styles.fill, {paddingTop: top, paddingBottom: bottom}]}>
      {/* Android too: an edge-to-edge window does not shrink for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ComposerHeader
          target={target}
          isPreviewing={isPreviewing}
          isSending={isSending}
          canSend={canSend && isOnline}
          onDiscard={canDiscard ? discard : undefined}
          onTogglePreview={togglePreview}
          onSend={sendWriting}
        />
        <Notices
          isOverflowing={isOverflowing}
          failure={failure}
          onRetry={canSend && !isSending ? sendWriting : undefined}
        />
        {newerBody === undefined ? (
          <Answering target={target} thread={thread} />
        ) : (
          <>
            <Banner
              message="Not saved: the text has changed on GitHub. That text is first, and yours is below it."
              action={
                canSend && isOnline
                  ? {label: 'Replace it', onPress: () => submit(newerBody)}
                  : undefined
              }
            />
            <SourceText text={newerBody} />
          </>
        )}
        {target.kind === 'review' && (
          <ReviewOptions
            target={target}
            writing={writing}
            disabled={isSending}
            onChange={change}
          />
        )}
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
            {...(BODY_FIELDS[target.kind] ?? COMMENT_FIELD)}
            thread={thread}
            editor={editor}
            counter={counter}
            autoFocus={!isIssue}
            readOnly={isSending}
          />
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  title: {paddingHorizontal: GUTTER, paddingTop: 12},
});
