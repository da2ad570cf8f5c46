import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useToast} from 'src/contexts/ToastHost';
import type {Writing} from 'src/domain/composer/draft';
import {type ComposerTarget, targetId} from 'src/domain/composer/target';
import {type Failure, toFailure} from 'src/domain/failure';
import {
  runningSend,
  sendDraft,
  useSendMutation,
} from 'src/redux/composer/sendApi';
import {useAccountDispatch} from 'src/redux/store/hooks';

const CHANGED_ON_GITHUB = 'The text has changed on GitHub.';

type SendControls = {
  isSending: boolean;
  failure: Failure | null;
  /** The text on GitHub that stopped an edit from being saved. */
  newerBody?: string;
  send(writing: Writing, replaces?: string): void;
};

/** Success leaves the composer. If the user left first, a toast gives the result. */
export function useSend(target: ComposerTarget): SendControls {
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const [, {data: result, error}] = useSendMutation({
    fixedCacheKey: targetId(target),
  });
  // The send that this screen started or joined. Earlier results are not its own.
  const [sending, setSending] = useState(() => dispatch(runningSend(target)));

  useEffect(() => {
    let hasLeft = false;
    void sending?.then(({data, error: refusal}) => {
      const isSent = !!data && data.newerBody === undefined;
      if (hasLeft || !navigation.isFocused()) {
        const reason = data ? CHANGED_ON_GITHUB : toFailure(refusal).message;
        toast(isSent ? 'Sent' : `Kept as a draft. ${reason}`);
        setSending(undefined);
      } else if (data?.issueNumber) {
        const issue = {
          type: 'Issue',
          repo: target.repo,
          number: data.issueNumber,
        };
        navigation.dispatch(StackActions.replace('Thread', issue));
      } else if (isSent) {
        // A diff shows no reviews.
        if (target.kind === 'review') toast('Review sent');
        navigation.goBack();
      }
    });
    return () => {
      hasLeft = true;
    };
  }, [sending, navigation, toast, target]);

  const newerBody = sending && result?.newerBody;
  return {
    isSending: !!sending && !error && newerBody === undefined,
    newerBody,
    failure: sending && error ? toFailure(error) : null,
    send: (writing, replaces) =>
      setSending(dispatch(sendDraft(target, writing, replaces))),
  };
}
