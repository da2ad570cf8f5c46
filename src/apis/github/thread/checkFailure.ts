import {sortBy} from 'es-toolkit';

import type {CheckAnnotation, CheckFailure} from 'src/domain/thread/checks';

import type {GitHubClient} from '../client';
import {nodesOf, queryWhole} from '../graphql';
import {
  CheckFailureDocument,
  type CheckFailureQuery,
} from '../operations.generated';
import {toConclusion} from './checks';

type Run = Extract<CheckFailureQuery['node'], {__typename: 'CheckRun'}>;
type Node = NonNullable<
  NonNullable<NonNullable<Run['annotations']>['nodes']>[0]
>;

const LEVELS: CheckAnnotation['level'][] = ['failure', 'warning', 'notice'];
/** Actions gives this path to an annotation that is about no file. */
const NO_FILE = '.github';

function toAnnotation(node: Node): CheckAnnotation {
  const {path, location, annotationLevel} = node;
  const [startLine, line] = [location.start.line, location.end.line];
  const lines = startLine < line ? `L${startLine}-L${line}` : `L${line}`;
  const url = `${node.blobUrl.split('#')[0]}#${lines}`;
  return {
    level:
      LEVELS.find(one => one === annotationLevel?.toLowerCase()) ?? 'notice',
    place: path === NO_FILE ? null : {path, startLine, line, url},
    title: node.title ?? '',
    message: node.message,
  };
}

/** Why a check run failed, with its worst annotations first. */
export async function fetchCheckFailure(
  github: GitHubClient,
  id: string,
): Promise<CheckFailure> {
  const {data, required} = await queryWhole(github, CheckFailureDocument, {id});
  const {summary, steps, annotations} = required(
    data.node?.__typename === 'CheckRun' ? data.node : null,
  );
  return {
    summary: summary ?? '',
    failedSteps: nodesOf(steps)
      .filter(({conclusion}) => toConclusion(conclusion) === 'failing')
      .map(({name}) => name),
    annotations: sortBy(nodesOf(annotations).map(toAnnotation), [
      ({level}) => LEVELS.indexOf(level),
    ]),
    annotationCount: annotations?.totalCount ?? 0,
  };
}
