import type {SubjectRef} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {type FetchThreadOptions, fetchIssueOrPull} from './fetchIssueOrPull';

type Loader<Ref> = (
  github: GitHubClient,
  subject: Ref,
  options: FetchThreadOptions,
) => Promise<Thread>;

/** The compiler asks for an entry for each subject type that has an address. */
const LOADERS: {[Ref in SubjectRef as Ref['type']]: Loader<Ref>} = {
  Issue: fetchIssueOrPull,
  PullRequest: fetchIssueOrPull,
};

export const fetchThread: Loader<SubjectRef> = (github, subject, options) =>
  (LOADERS[subject.type] as Loader<SubjectRef>)(github, subject, options);
