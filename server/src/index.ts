import { parseConfig, readEnvironment } from './config/env';
import { startServer } from './server';
import { createLogger } from './shared/logger';
import { runEntryPoint, stopOnSignal } from './shared/startup';

await runEntryPoint(async () => {
  const server = await startServer(parseConfig(readEnvironment()), createLogger());
  stopOnSignal(server.stop);
});
