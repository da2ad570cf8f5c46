import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useToast} from 'src/contexts/ToastHost';
import type {Writing} from 'src/domain/composer/draft';
import type {ComposerTarget} from 'src/domain/composer/target';
import type {Failure} from 'src/domain/failure';
import {sendDraft, sendUnderWay} from 'src/redux/composer/sendApi';
import {useSession} from 'src/redux/store/hooks';

type Sender = {
  isSending: boolean;
  failure: Failure | null;
  send(writing: Writing): void;
};

export function useSend(target: ComposerTarget): Sender {
  const session = useSession();
  const navigation = useNavigation();
  const toast = useToast();
  const [sending, setSending] = useState(() => sendUnderWay(session, target));
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => {
    let hasLeft = false;
    void sending?.then(({failure: refusal, issueNumber: number}) => {
      if (hasLeft || !navigation.isFocused()) {
        toast(refusal ? `Kept as a draft. ${refusal.message}` : 'Sent');
        setSending(undefined);
      } else if (refusal) {
        setFailure(refusal);
        setSending(undefined);
      } else if (number) {
        navigation.dispatch(
          StackActions.replace('Thread', {repo: target.repo, number}),
        );
      } else navigation.goBack();
    });
    return () => {
      hasLeft = true;
    };
  }, [sending, navigation, toast, target]);

  return {
    isSending: !!sending,
    failure,
    send(writing) {
      setFailure(null);
      setSending(sendDraft(session, target, writing));
    },
  };
}
