import type {ReactElement} from 'react';

import {EmptyState} from 'src/components/indicators/EmptyState';
import type {Thread} from 'src/domain/thread/types';
import {counted} from 'src/domain/wording';

export function FilesTab({thread}: {thread: Thread}): ReactElement {
  const title = counted(thread.pull?.changedFiles ?? 0, 'changed file');
  return <EmptyState picture="documents-outline" title={title} />;
}
