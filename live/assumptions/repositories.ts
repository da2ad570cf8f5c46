import {apiPath} from 'src/apis/github/apiPath';

import {
  type Assumption,
  type Finding,
  couldNotTell,
  settled,
} from '../findings';
import {type Inbox, readEach} from '../inbox';

type MergeSettings = {
  default_branch: string;
  /** Sent only to those who may push. */
  allow_merge_commit?: boolean;
  allow_squash_merge?: boolean;
  allow_rebase_merge?: boolean;
};
type BranchRule = {parameters?: {allowed_merge_methods?: string[]}};

export const REPOSITORY_ASSUMPTIONS: Assumption[] = [
  {
    claim: "Branch rules can narrow a repository's merge methods",
    async check({github, repos}: Inbox): Promise<Finding> {
      const narrowed = await readEach(repos, async repo => {
        const {body} = await github.send<MergeSettings>({
          path: apiPath`/repos/${repo}`,
        });
        const {body: rules} = await github.send<BranchRule[]>({
          path: apiPath`/repos/${repo}/rules/branches/${body.default_branch}`,
        });
        const allowed = Object.entries({
          merge: body.allow_merge_commit,
          squash: body.allow_squash_merge,
          rebase: body.allow_rebase_merge,
        }).filter(([, isAllowed]) => isAllowed);
        return rules.some(({parameters}) =>
          allowed.some(
            ([method]) =>
              parameters?.allowed_merge_methods?.includes(method) === false,
          ),
        );
      });
      const count = narrowed.filter(Boolean).length;
      return count
        ? settled(
            true,
            `they do in ${count} of ${narrowed.length} repositories`,
          )
        : couldNotTell(`found no such rule in ${narrowed.length} repositories`);
    },
  },
];
