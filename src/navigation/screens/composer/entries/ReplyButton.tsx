import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {nestedReplyTo, replyTo} from 'src/domain/composer/allowedTargets';
import type {SubjectRef} from 'src/domain/subject';
import type {Comment, ReviewThread} from 'src/domain/thread/types';
import {useComposerLink} from 'src/navigation/screens/composer/hooks/useComposerLink';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

type Props = {subject: SubjectRef; to: ReviewThread | Comment};

export function ReplyButton({subject, to}: Props): ReactElement | null {
  const thread = useAccountSelector(state => selectThread(state, subject));
  const target =
    thread &&
    ('comments' in to ? replyTo(thread, to) : nestedReplyTo(thread, to));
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
