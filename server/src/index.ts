import { parseConfig, readEnvironment } from './config/env';
import { startServer } from './server';
import { handleWorkerRejections } from './shared/jobs/jobQueue';
import { createLogger } from './shared/logger';
import { runEntryPoint, stopOnSignal } from './shared/startup';

await runEntryPoint(async () => {
  const logger = createLogger();
  handleWorkerRejections(logger);
  const server = await startServer(parseConfig(readEnvironment()), logger);
  stopOnSignal(server.stop);
});
