import {configFrom} from 'src/domain/config';
import {startStandIn} from 'standin/index';

import {describeError} from './findings';
import {refuseWrites} from './readOnly';
import {report} from './report';

async function run(): Promise<boolean> {
  refuseWrites();
  const token = process.env.GITHUB_TOKEN?.trim();
  if (token) {
    console.log('Reading with GITHUB_TOKEN. Nothing is written.');
    return report(configFrom(process.env).host, token);
  }
  console.log('No GITHUB_TOKEN: this tests the stand-in, and not GitHub.');
  const {host, world, close} = await startStandIn({demo: true});
  return report(host, world.addToken('demo')).finally(close);
}

// Node's own report of an error would print the request, with its token.
process.on('uncaughtException', error => {
  console.error(`Stopped: ${describeError(error)}.`);
  process.exit(1);
});

void run().then(isOk => (process.exitCode = isOk ? 0 : 1));
