import {once} from 'node:events';
import {type RequestListener, createServer} from 'node:http';
import {type AddressInfo, isIPv6} from 'node:net';

export type Listener = {url: string; port: number; close: () => Promise<void>};

const DRAIN_MS = 12_000;

/** Listens, or says which setting to change. Closing lets calls finish. */
export async function listen(
  handler: RequestListener,
  port: number,
  hostname: string,
): Promise<Listener> {
  const server = createServer(handler);
  try {
    await once(server.listen(port, hostname), 'listening');
  } catch (cause) {
    const {code} = cause as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${hostname}:${port} (${code}). Check HOST and PORT.`,
      {cause},
    );
  }

  const bound = (server.address() as AddressInfo).port;
  let underWay = 0;
  // A browser's spare connections would otherwise hold the server open.
  const hangUpIfDone = (): void => {
    if (!server.listening && underWay === 0) server.closeAllConnections();
  };
  server.on('request', (_request, response) => {
    underWay += 1;
    response.on('close', () => {
      underWay -= 1;
      hangUpIfDone();
    });
  });

  return {
    url: `http://${isIPv6(hostname) ? `[${hostname}]` : hostname}:${bound}`,
    port: bound,
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      hangUpIfDone();
      await closed;
      clearTimeout(deadline);
    },
  };
}
