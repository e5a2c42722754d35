import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Agent, createServer } from 'node:https';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';

const OPENSSL_ARGUMENTS = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -';

/** Terminates TLS in front of `server`. `agent` trusts the certificate. */
export async function startTlsProxy(server) {
  const { stdout: pem } = await promisify(execFile)('openssl', OPENSSL_ARGUMENTS.split(' '));
  const forwardRequest = ({ url, method, headers, socket }) =>
    createRequest(server.url + url, {
      method,
      headers: {
        ...headers,
        'x-forwarded-for': [headers['x-forwarded-for'] ?? [], socket.remoteAddress].flat().join(),
        'x-forwarded-proto': 'https',
      },
    });

  const proxy = createServer({ key: pem, cert: pem }, (request, response) => {
    request
      .pipe(forwardRequest(request))
      .on('error', () => response.destroy())
      .on('response', (upstream) => {
        upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers));
      });
  });
  proxy.on('upgrade', async (request, socket) => {
    const [{ headers }, upstream, head] = await once(forwardRequest(request).end(), 'upgrade');
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    socket.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines.join('')}\r\n`);
    socket.write(head);
    pipeline(upstream, socket, () => undefined);
    pipeline(socket, upstream, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `https://127.0.0.1:${proxy.address().port}`,
    agent: new Agent({ ca: pem, servername: 'localhost' }),
    stop: () => proxy.close().closeAllConnections(),
  };
}
