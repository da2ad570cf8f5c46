import {toFailure} from 'src/domain/failure';
import type {Choice, PickerKind} from 'src/domain/manage/choices';
import type {Page} from 'src/domain/page';
import {splitRepo} from 'src/domain/subject';

import type {GitHubClient} from '../client';
import {nodesOf, query} from '../graphql';
import {
  LabelChoicesDocument,
  MilestoneChoicesDocument,
  PeopleChoicesDocument,
  TeamChoicesDocument,
} from '../operations.generated';
import type {Connection} from '../thread/paging';

export type ChoiceSearch = {repo: string; kind: PickerKind; text: string};

function toPage(connection: Connection<Choice>): Page<Choice> {
  const {hasNextPage, endCursor} = connection.pageInfo;
  return {items: nodesOf(connection), next: hasNextPage ? endCursor : null};
}

/** None for an account that may not see them. */
async function fetchTeams(
  github: GitHubClient,
  repo: string,
  text: string | null,
): Promise<Choice[]> {
  try {
    const {data} = await query(github, TeamChoicesDocument, {
      ...splitRepo(repo),
      text,
    });
    const owner = data.repository?.owner;
    if (owner?.__typename !== 'Organization') return [];
    return nodesOf(owner.teams).map(team => ({...team, isTeam: true}));
  } catch (error) {
    if (toFailure(error).kind === 'forbidden') return [];
    throw error;
  }
}

export async function fetchChoices(
  github: GitHubClient,
  {repo, kind, text}: ChoiceSearch,
  after: string | null,
): Promise<Page<Choice>> {
  const variables = {...splitRepo(repo), text: text || null, after};
  if (kind === 'labels') {
    const {data, required} = await query(
      github,
      LabelChoicesDocument,
      variables,
    );
    return toPage(required(data.repository?.labels));
  }
  if (kind === 'milestone') {
    const {data, required} = await query(
      github,
      MilestoneChoicesDocument,
      variables,
    );
    return toPage(required(data.repository?.milestones));
  }
  const {data, required} = await query(
    github,
    PeopleChoicesDocument,
    variables,
  );
  const people = toPage(required(data.repository).assignableUsers);
  // Teams follow the last page of people.
  if (people.next || kind !== 'reviewers') return people;
  const teams = await fetchTeams(github, repo, variables.text);
  return {items: [...people.items, ...teams], next: null};
}
