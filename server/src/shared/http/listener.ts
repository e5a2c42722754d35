import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../startup';

const IDLE_SWEEP_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 20_000;

/** Resolves to the bound port. */
export async function startListening(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port} (${String(error)})`);
  });
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections, and resolves when the requests in flight have been answered. */
export async function drainConnections(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(deadlineTimer);
}
