import {type ReactElement, useState} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Banner} from 'src/components/indicators/Banner';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {Octicon} from 'src/components/labels/Icon';
import {CHECK_LOOKS} from 'src/components/labels/stateLook';
import {openOutside} from 'src/device/browser';
import {toFailure} from 'src/domain/failure';
import type {Check} from 'src/domain/thread/types';
import {type ChecksRequest, useChecksQuery} from 'src/redux/thread/checksApi';

import {CheckFailureView} from './CheckFailureView';

const LOOKS = {
  ...CHECK_LOOKS,
  skipped: {icon: 'skip', color: 'secondary'},
} as const;

type RowProps = {check: Check; repo: string; startsOpen: boolean};

/** A run that failed unfolds to say why. Any other check opens its page. */
function CheckRow({check, repo, startsOpen}: RowProps): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  const {id, name, state, summary, url, isStatus} = check;
  const row = {
    label: name,
    detail: summary,
    icon: <Octicon name={LOOKS[state].icon} color={LOOKS[state].color} />,
  };
  if (state !== 'failing' || isStatus || !url) {
    return (
      <MenuRow
        {...row}
        role="link"
        disabled={!url}
        onPress={() => void openOutside(url ?? '')}
      />
    );
  }
  return (
    <>
      <MenuRow
        {...row}
        aria-expanded={isOpen}
        trailing={<Octicon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <CheckFailureView id={id} url={url} repo={repo} />}
    </>
  );
}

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
      {data.checks.map((check, index) => (
        <CheckRow
          key={check.id}
          check={check}
          repo={request.subject.repo}
          startsOpen={!index}
        />
      ))}
    </>
  );
}
