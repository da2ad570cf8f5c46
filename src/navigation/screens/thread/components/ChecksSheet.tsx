import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Banner} from 'src/components/indicators/Banner';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {Octicon} from 'src/components/labels/Icon';
import {CHECK_LOOKS} from 'src/components/labels/stateLook';
import {openOutside} from 'src/device/browser';
import {toFailure} from 'src/domain/failure';
import {type ChecksRequest, useChecksQuery} from 'src/redux/thread/checksApi';

const LOOKS = {
  ...CHECK_LOOKS,
  skipped: {icon: 'skip', color: 'secondary'},
} as const;

export function ChecksSheet(request: ChecksRequest): ReactElement {
  const {data, error, isFetching, refetch} = useChecksQuery(request);
  if (error && !isFetching) {
    return <FailureState failure={toFailure(error)} onRetry={refetch} />;
  }
  if (!data) return <Spinner />;
  if (!data.checks.length && !data.isPartial) {
    return <EmptyState picture="time-outline" title="No checks have run yet" />;
  }
  return (
    <>
      {data.isPartial && (
        <Banner message="GitHub left out some of the checks." />
      )}
      {data.checks.map(({id, name, state, summary, url}) => (
        <MenuRow
          key={id}
          role="link"
          label={name}
          detail={summary}
          icon={<Octicon name={LOOKS[state].icon} color={LOOKS[state].color} />}
          disabled={!url}
          onPress={() => void openOutside(url ?? '')}
        />
      ))}
    </>
  );
}
