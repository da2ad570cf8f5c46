import {mapValues} from 'es-toolkit/object';

import {counted} from 'src/domain/wording';

/** Version 1 never proved a list whole, so it is read again in the background. */
export function inboxToVersion2(inbox: {cutoff: number | null}): object {
  return {
    ...inbox,
    isComplete: inbox.cutoff !== null,
    verifiedAt: null,
    isPastLimit: false,
  };
}

/** A finished row's line is how it ended, unless something was said after that. */
export function detailsToVersion2({
  byId,
}: {
  byId: Record<string, {line: string}>;
}): object {
  const ending = /^(Merged into|Closed)/;
  return {
    byId: mapValues(byId, details => ({
      ...details,
      hasWordsAfterEnd: !ending.test(details.line),
    })),
  };
}

type QueueVersion1 = {
  batches: {reach: string; size: number}[];
  /** The version of each thread that was cleared and sent. */
  sent: Record<string, number>;
};

/** Version 1 stored no times, so its clears count from the upgrade. */
export function queueToVersion2({
  batches,
  sent,
  ...rest
}: QueueVersion1): object {
  const at = Date.now();
  return {
    ...rest,
    batches: batches.map(({reach, ...batch}) => ({
      ...batch,
      scope: reach,
      label: counted(batch.size, 'notification'),
      at,
    })),
    records: mapValues(sent, cleared => ({at, cleared, confirmedAt: at})),
    startedKeys: [],
    sentCount: 0,
    notice: null,
  };
}
