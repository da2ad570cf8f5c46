import type {GitHubClient} from 'src/apis/github/client';
import {graphqlFailure} from 'src/apis/github/failures';
import {query} from 'src/apis/github/graphql';
import {
  type RowSubjectFragment,
  RowSubjectFragmentDoc,
  TypedDocumentString,
} from 'src/apis/github/operations.generated';
import {type Failure, isTooHeavy} from 'src/domain/failure';
import {
  type DetailsById,
  type Notification,
  issueOrPullOf,
} from 'src/domain/inbox/notification';
import {splitRepo} from 'src/domain/subject';

import {toRowDetails} from './toRowDetails';

type SubjectsByAlias = Record<
  string,
  {subject: RowSubjectFragment | null} | null
>;
type Variables = Record<string, string | number>;

export type RowDetailsReply = {
  details: DetailsById;
  /** Rows that GitHub gave up on, in whole or in part, and why it did. */
  unanswered: {ids: string[]; failure: Failure} | null;
};

/** Looks up many rows in one query. A row that is withheld is left out. */
export async function fetchRowDetails(
  github: GitHubClient,
  rows: Notification[],
): Promise<RowDetailsReply> {
  const variables: Variables = {};
  const declarations: string[] = [];
  const lookups = rows.map((row, i) => {
    const {owner, name} = splitRepo(row.repo);
    const number = issueOrPullOf(row)?.number ?? 0;
    Object.assign(variables, {
      [`o${i}`]: owner,
      [`r${i}`]: name,
      [`n${i}`]: number,
    });
    declarations.push(`$o${i}: String!, $r${i}: String!, $n${i}: Int!`);
    return `row${i}: repository(owner: $o${i}, name: $r${i}) {
      subject: issueOrPullRequest(number: $n${i}) { ...RowSubject }
    }`;
  });
  const document = new TypedDocumentString<SubjectsByAlias, Variables>(
    `query RowDetails(${declarations.join(', ')}) { ${lookups.join(' ')} }
    ${RowSubjectFragmentDoc}`,
  );
  const {data, errors} = await query(github, document, variables, {
    isBackground: true,
  });

  const details: DetailsById = {};
  rows.forEach((row, i) => {
    const subject = data[`row${i}`]?.subject;
    if (!subject) return;
    const isPartial = errors.some(({path}) => path?.[0] === `row${i}`);
    details[row.id] = toRowDetails(subject, row.updatedAt, isPartial);
  });

  const faults = errors.filter(error => isTooHeavy(graphqlFailure([error])));
  const ids = rows
    .filter((row, i) =>
      faults.some(({path}) =>
        path ? path[0] === `row${i}` : !details[row.id],
      ),
    )
    .map(row => row.id);
  const failure = graphqlFailure(faults);
  return {details, unanswered: ids.length ? {ids, failure} : null};
}
