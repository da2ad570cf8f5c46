import {once} from 'node:events';
import {type RequestListener, createServer} from 'node:http';
import {type AddressInfo, isIPv6} from 'node:net';

export type RunningServer = {
  url: string;
  port: number;
  close: () => Promise<void>;
};

const DRAIN_MS = 12_000;

/**
 * Starts listening, or throws an error that names the setting to change.
 * `close` lets requests finish.
 */
export async function listen(
  handler: RequestListener,
  port: number,
  hostname: string,
): Promise<RunningServer> {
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
  let activeRequests = 0;
  // A browser's idle connections would otherwise keep the server open.
  const closeConnectionsIfIdle = (): void => {
    if (!server.listening && activeRequests === 0) server.closeAllConnections();
  };
  server.on('request', (_request, response) => {
    activeRequests += 1;
    response.on('close', () => {
      activeRequests -= 1;
      closeConnectionsIfIdle();
    });
  });

  return {
    url: `http://${isIPv6(hostname) ? `[${hostname}]` : hostname}:${bound}`,
    port: bound,
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      closeConnectionsIfIdle();
      await closed;
      clearTimeout(deadline);
    },
  };
}
