import {startStandIn} from 'standin/index';

/** A fresh stand-in for each test, and plain HTTP calls to it as `ana`. */
export function standInClient(options = {}) {
  const self: any = {};
  beforeEach(async () => {
    Object.assign(self, await startStandIn(options));
    self.token = self.world.addToken('ana');
  });
  afterEach(() => self.close());

  self.send = (line: string, body?: object, init: RequestInit = {}) => {
    const [method, path] = line.split(' ');
    return fetch(self.host.apiUrl + path, {
      method,
      body: body && JSON.stringify(body),
      ...init,
      headers: {Authorization: `Bearer ${self.token}`, ...init.headers},
    });
  };
  self.json = async (line: string, body?: object) =>
    (await self.send(line, body)).json();
  self.graphql = (query: string, variables?: object) =>
    self.json('POST /graphql', {query, variables});
  return self;
}
