import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {AlertText} from 'src/components/indicators/AlertText';
import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {openOutside} from 'src/device/browser';
import {reviewOf} from 'src/domain/composer/allowedTargets';
import {toFailure} from 'src/domain/failure';
import {MERGE_BLOCKERS, findMergeBlocker} from 'src/domain/manage/merging';
import type {PullThread} from 'src/domain/thread/types';
import {ReviewButton} from 'src/navigation/screens/composer/entries/ReviewButton';
import {useMergeabilityQuery} from 'src/redux/manage/mergeabilityApi';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {refreshThread} from 'src/redux/thread/threadApi';
import {GUTTER} from 'src/theme/metrics';

import {MergeForm} from './MergeForm';

const ASK_AGAIN_MS = 2000;

/** As it was when the sheet opened: a later push must not be merged unseen. */
type Props = {thread: PullThread};

export function MergeSheet({thread}: Props): ReactElement {
  const {type, repo, number, url, pull} = thread;
  const dispatch = useAccountDispatch();
  const {data, error, isFetching, refetch} = useMergeabilityQuery({
    type,
    repo,
    number,
  });
  const blocker = data && findMergeBlocker(data, pull);
  const isWaiting = blocker === 'unknown' && !isFetching && !error;
  const isOutdated =
    blocker === 'moved' || blocker === 'retargeted' || blocker === 'finished';
  const canApprove =
    blocker === 'unapproved' && !thread.opening.viewerDidAuthor;
  // Once shown, the form stays, with its title and the reason for a refusal.
  const [hasForm, setHasForm] = useState(false);
  if (blocker === null && !hasForm) setHasForm(true);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => void refetch(), ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, refetch]);
  useEffect(() => {
    if (isOutdated) void dispatch(refreshThread({type, repo, number}));
  }, [isOutdated, dispatch, type, repo, number]);

  if (data && hasForm && !canApprove && !(error && blocker === 'unknown')) {
    return <MergeForm thread={thread} options={data} isChecking={isFetching} />;
  }
  if (error && !isFetching) {
    return <FailureState failure={toFailure(error)} onRetry={refetch} />;
  }
  if (!blocker) return <Spinner />;
  return (
    <View style={styles.body}>
      <AlertText>{MERGE_BLOCKERS[blocker]}</AlertText>
      {blocker === 'unknown' && <Spinner />}
      {canApprove && <ReviewButton target={reviewOf(thread)} />}
      <Button
        kind="outline"
        label="Open on GitHub"
        onPress={() => void openOutside(url)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {gap: GUTTER, paddingHorizontal: GUTTER},
});
