import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useToast} from 'src/contexts/ToastHost';
import type {Writing} from 'src/domain/composer/draft';
import {type ComposerTarget, draftKey} from 'src/domain/composer/target';
import {type Failure, toFailure} from 'src/domain/failure';
import {
  runningSend,
  sendDraft,
  useSendMutation,
} from 'src/redux/composer/sendApi';
import {useAccountDispatch} from 'src/redux/store/hooks';

type Sender = {
  isSending: boolean;
  failure: Failure | null;
  send(writing: Writing): void;
};

/** Success leaves the composer. If the user left first, a toast gives the result. */
export function useSend(target: ComposerTarget): Sender {
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const [, {error}] = useSendMutation({fixedCacheKey: draftKey(target)});
  // The send that this screen started or joined. Earlier results are not its own.
  const [sending, setSending] = useState(() => dispatch(runningSend(target)));

  useEffect(() => {
    let hasLeft = false;
    void sending?.then(({data, error: refusal}) => {
      if (hasLeft || !navigation.isFocused()) {
        toast(data ? 'Sent' : `Kept as a draft. ${toFailure(refusal).message}`);
        setSending(undefined);
      } else if (data?.issueNumber) {
        const issue = {
          type: 'Issue',
          repo: target.repo,
          number: data.issueNumber,
        };
        navigation.dispatch(StackActions.replace('Thread', issue));
      } else if (data) navigation.goBack();
    });
    return () => {
      hasLeft = true;
    };
  }, [sending, navigation, toast, target]);

  return {
    isSending: !!sending && !error,
    failure: sending && error ? toFailure(error) : null,
    send: writing => setSending(dispatch(sendDraft(target, writing))),
  };
}
