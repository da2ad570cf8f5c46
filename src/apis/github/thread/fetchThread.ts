import {toFailure} from 'src/domain/failure';
import type {RefOf, SubjectRef} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {fetchCommit} from '../commit/fetchCommit';
import {fetchDiscussion} from '../discussion/fetchDiscussion';
import {fetchRelease} from '../release/fetchRelease';
import {type FetchThreadOptions, fetchIssueOrPull} from './fetchIssueOrPull';

type Loader<Ref> = (
  github: GitHubClient,
  subject: Ref,
  options: FetchThreadOptions,
) => Promise<Thread>;

/** "#9" links to issue 9, and that number may be a discussion's. */
const fetchByNumber: Loader<RefOf<'Issue'>> = async (
  github,
  subject,
  options,
) => {
  try {
    return await fetchIssueOrPull(github, subject, options);
  } catch (error) {
    const isFromInbox = options.updatedAt !== undefined;
    if (isFromInbox || toFailure(error).kind !== 'notFound') throw error;
    return fetchDiscussion(github, {...subject, type: 'Discussion'}, options);
  }
};

/** The compiler asks for an entry for each subject type that has an address. */
const LOADERS: {[Ref in SubjectRef as Ref['type']]: Loader<Ref>} = {
  Issue: fetchByNumber,
  PullRequest: fetchIssueOrPull,
  Discussion: fetchDiscussion,
  Commit: fetchCommit,
  Release: fetchRelease,
};

export const fetchThread: Loader<SubjectRef> = (github, subject, options) =>
  (LOADERS[subject.type] as Loader<SubjectRef>)(github, subject, options);
