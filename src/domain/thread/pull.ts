import type {PullDetails, ThreadHeader} from './types';

export function pullOf(thread: ThreadHeader): PullDetails | null {
  return thread.type === 'PullRequest' ? thread.pull : null;
}
