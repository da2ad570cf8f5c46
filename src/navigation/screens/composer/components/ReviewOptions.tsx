import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {Banner} from 'src/components/indicators/Banner';
import type {Writing} from 'src/domain/composer/draft';
import {
  VERDICT_NAMES,
  allowedVerdicts,
  describeMovedHead,
  describePending,
} from 'src/domain/composer/review';
import type {ReviewTarget} from 'src/domain/composer/target';
import {useReviewStatusQuery} from 'src/redux/composer/reviewStatusApi';
import {GUTTER} from 'src/theme/metrics';

import {SourceText} from './SourceText';

type Props = {
  target: ReviewTarget;
  writing: Writing;
  disabled: boolean;
  onChange(part: Partial<Writing>): void;
};

/** A review's verdict, and what to know before it is sent. */
export function ReviewOptions({
  target,
  writing: {verdict, headOid = target.headOid},
  disabled,
  onChange,
}: Props): ReactElement {
  const {data: status} = useReviewStatusQuery(target.subjectId);
  const latestOid = status?.headOid ?? target.headOid;
  const pending = status?.pending;
  // Only someone who came from the latest commit can move their draft to it.
  const canMove = target.headOid === latestOid && !disabled;
  const move = {
    label: 'Review latest',
    onPress: () => onChange({headOid: latestOid}),
  };
  return (
    <>
      {!pending && headOid !== latestOid && (
        <Banner
          message={describeMovedHead(headOid)}
          action={canMove ? move : undefined}
        />
      )}
      {pending && (
        <SourceText text={pending.body.trim()}>
          <Banner message={describePending(pending, headOid, latestOid)} />
        </SourceText>
      )}
      <View role="radiogroup" aria-label="Verdict" style={styles.verdicts}>
        {allowedVerdicts(target.isAuthor).map(one => (
          <FilterChip
            key={one}
            isRadio
            label={VERDICT_NAMES[one]}
            isOn={one === verdict}
            disabled={disabled}
            onPress={() => onChange({verdict: one})}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  verdicts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
});
