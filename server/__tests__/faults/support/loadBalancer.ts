import { createServer, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { startListening } from '../../../src/shared/http/listener';

/** Sends each request and each WebSocket to the next of `servers`, with no affinity. */
export async function startLoadBalancer(servers) {
  let requestCount = 0;
  let isNextResponseDropped = false;
  const selectTarget = () => ({
    host: '127.0.0.1',
    port: servers[requestCount++ % servers.length].port,
  });

  const proxy = createServer((request, response) => {
    const { method, url: path, headers } = request;
    const upstream = createRequest({ ...selectTarget(), method, path, headers }, (result) => {
      if (isNextResponseDropped) {
        isNextResponseDropped = false;
        result.resume();
        response.destroy();
      } else {
        result.pipe(response.writeHead(result.statusCode, result.headers));
      }
    });
    request.pipe(upstream).on('error', () => response.destroy());
  });
  proxy.on('upgrade', ({ url, headers }, socket) => {
    const upstream = connect(selectTarget());
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, upstream, socket, () => socket.destroy());
  });

  const port = await startListening(proxy, '127.0.0.1', 0);
  onTestFinished(() => proxy.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${port}`,
    /** Closes the client's connection once the server has answered, so after its commit. */
    dropNextResponse: () => void (isNextResponseDropped = true),
  };
}
