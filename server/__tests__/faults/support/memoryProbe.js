// Preloaded into a server with `--expose-gc --import`. SIGUSR2 makes it log its resource use.
import process from 'node:process';

process.on('SIGUSR2', () => {
  globalThis.gc();
  const { heapUsed, rss } = process.memoryUsage();
  const resources = process.getActiveResourcesInfo();
  const socketCount = resources.filter((type) => type === 'TCPSocketWrap').length;
  process.stdout.write(
    `${JSON.stringify({ event: 'probe.sample', heapUsed, rss, socketCount })}\n`,
  );
});
