import {memoize} from 'es-toolkit/function';
import {DomUtils, parseDocument} from 'htmlparser2';

import {apiPath} from 'src/apis/github/apiPath';
import {toFailure} from 'src/domain/failure';

import {
  type Assumption,
  type Finding,
  couldNotTell,
  settled,
  tally,
} from '../findings';
import {type Inbox, querySubject, readEach} from '../inbox';

type PostText = {body: string; bodyHTML: string};
type SubjectText = PostText & {title: string; comments: {nodes: PostText[]}};

const TEXT =
  'title body bodyHTML comments(last: 30) { nodes { body bodyHTML } }';

const loadTexts = memoize(({github, issues, pulls}: Inbox) =>
  readEach([...issues, ...pulls], subject =>
    querySubject<SubjectText>(
      github,
      subject,
      `... on Issue { ${TEXT} } ... on PullRequest { ${TEXT} }`,
    ),
  ),
);

const postsOf = (subject: SubjectText): PostText[] => [
  subject,
  ...subject.comments.nodes,
];

const longest = (texts: string[]): number =>
  Math.max(0, ...texts.map(text => [...text].length));

export const SUBJECT_ASSUMPTIONS: Assumption[] = [
  {
    claim: 'GraphQL does not find a transferred issue at its old address',
    async check({github, issues}: Inbox): Promise<Finding> {
      const results = await readEach(issues, async issue => {
        const {body} = await github.send<{number: number}>({
          path: apiPath`/repos/${issue.repo}/issues/${issue.number}`,
        });
        // REST follows a transfer, which a new number then gives away.
        if (body.number === issue.number) return [];
        const found = await readEach([issue], () =>
          querySubject(github, issue, '__typename'),
        );
        return [!found.length];
      });
      return tally(results.flat(), 'transferred issues');
    },
  },
  {
    claim: 'GraphQL tolerates `state` of two types under one name',
    async check({github, issues, pulls}: Inbox): Promise<Finding> {
      const readable = await readEach([...issues, ...pulls].slice(0, 3), one =>
        querySubject(github, one, '__typename').then(() => one),
      );
      if (!readable[0]) return couldNotTell('found no issue or pull request');
      const fields = '... on Issue { state } ... on PullRequest { state }';
      try {
        await querySubject(github, readable[0], fields);
        return settled(true, 'such a query was answered');
      } catch (error) {
        if (!/conflict/i.test(toFailure(error).message)) throw error;
        return settled(false, 'such a query was refused; the app sends none');
      }
    },
  },
  {
    claim: 'A body has at most 65,536 characters, and a title 256',
    async check(inbox: Inbox): Promise<Finding> {
      const subjects = await loadTexts(inbox);
      const body = longest(subjects.flatMap(postsOf).map(post => post.body));
      const title = longest(subjects.map(subject => subject.title));
      const reason = `the longest found have ${body} and ${title}`;
      return body > 65_536 || title > 256
        ? settled(false, reason)
        : couldNotTell(`${reason}, and proof takes a write`);
    },
  },
  {
    claim: "`data-canonical-src` holds a proxied picture's original address",
    async check(inbox: Inbox): Promise<Finding> {
      const posts = (await loadTexts(inbox)).flatMap(postsOf);
      const results = posts.flatMap(({body, bodyHTML}) =>
        DomUtils.getElementsByTagName('img', parseDocument(bodyHTML))
          .filter(({attribs}) => /[/.]camo[/.]/.test(attribs.src ?? ''))
          .map(({attribs}) => {
            // The query may be escaped differently in the Markdown.
            const address = attribs['data-canonical-src']?.split('?')[0];
            return !!address && body.includes(address);
          }),
      );
      return tally(results, 'proxied pictures');
    },
  },
];
