import {createGitHubClient} from 'src/apis/github/client';
import {fetchTokenOwner} from 'src/apis/github/tokenOwner';
import type {Host} from 'src/domain/config';

import {NOTIFICATION_ASSUMPTIONS} from './assumptions/notifications';
import {REPOSITORY_ASSUMPTIONS} from './assumptions/repositories';
import {REVIEW_ASSUMPTIONS} from './assumptions/reviews';
import {SEARCH_ASSUMPTIONS} from './assumptions/search';
import {STATUS_ASSUMPTIONS} from './assumptions/status';
import {SUBJECT_ASSUMPTIONS} from './assumptions/subjects';
import {couldNotTell, describeError} from './findings';
import {type Inbox, sampleInbox} from './inbox';
import {READS} from './reads';

const ASSUMPTIONS = [
  ...NOTIFICATION_ASSUMPTIONS,
  ...SUBJECT_ASSUMPTIONS,
  ...REVIEW_ASSUMPTIONS,
  ...REPOSITORY_ASSUMPTIONS,
  ...SEARCH_ASSUMPTIONS,
  ...STATUS_ASSUMPTIONS,
];

function print(outcome: string, subject: string, reason: string): void {
  console.log(`  ${outcome.padEnd(15)}${subject} (${reason})`);
}

async function reportReads(inbox: Inbox): Promise<boolean> {
  let isOk = true;
  for (const [name, read] of Object.entries(READS)) {
    try {
      const results = await read(inbox);
      const bad = results.filter(isGood => !isGood).length;
      if (bad) print('FAILED', name, `${bad} of ${results.length} incomplete`);
      else if (results.length) print('ok', name, `${results.length} checked`);
      else print('skipped', name, 'nothing to read');
      isOk &&= !bad;
    } catch (error) {
      print('FAILED', name, describeError(error));
      isOk = false;
    }
  }
  return isOk;
}

/** Prints the report, and says whether all of the app's reads worked. */
export async function report(host: Host, token: string): Promise<boolean> {
  await fetchTokenOwner(host, token);
  const github = createGitHubClient(host, {token: async () => token});
  const inbox = await sampleInbox(github);

  console.log("\nThe app's reads");
  const isOk = await reportReads(inbox);

  console.log('\nWhat the app assumes');
  for (const {claim, check} of ASSUMPTIONS) {
    const {verdict, reason} = await check(inbox).catch(error =>
      couldNotTell(`a read failed: ${describeError(error)}`),
    );
    print(verdict, claim, reason);
  }
  return isOk;
}
