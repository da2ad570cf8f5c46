import {fetchApiStatus} from 'src/apis/status';
import {configFrom} from 'src/domain/config';

import {
  type Assumption,
  type Finding,
  couldNotTell,
  settled,
} from '../findings';
import type {Inbox} from '../inbox';

const GITHUB = configFrom({}).host;

export const STATUS_ASSUMPTIONS: Assumption[] = [
  {
    claim: "The status page's indicator can be `maintenance`",
    async check({github: {host}}: Inbox): Promise<Finding> {
      if (
        host.statusUrl === GITHUB.statusUrl &&
        host.apiUrl !== GITHUB.apiUrl
      ) {
        return couldNotTell('this host needs GITHUB_STATUS_URL');
      }
      const {indicator} = await fetchApiStatus(host.statusUrl);
      return indicator === 'maintenance'
        ? settled(true, 'it is now')
        : couldNotTell('no maintenance is under way');
    },
  },
];
