import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {replyTo} from 'src/domain/composer/allowedTargets';
import type {SubjectRef} from 'src/domain/subject';
import type {ReviewThread} from 'src/domain/thread/types';
import {useComposerLink} from 'src/navigation/screens/composer/hooks/useComposerLink';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

type Props = {subject: SubjectRef; reviewThread: ReviewThread};

export function ReplyButton({
  subject,
  reviewThread,
}: Props): ReactElement | null {
  const thread = useAccountSelector(state => selectThread(state, subject));
  const target = thread && replyTo(thread, reviewThread);
  const {hasDraft, open} = useComposerLink(target);
  return (
    target && (
      <Button
        compact
        kind="link"
        label={hasDraft ? 'Continue your reply' : 'Reply'}
        style={styles.button}
        onPress={open}
      />
    )
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-end'}});
