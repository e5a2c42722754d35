import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { createApp } from './app';
import type { Config } from './config/env';
import { WEB_APP_DIRECTORY } from './config/paths';
import { jobs } from './jobs';
import { writeQueueNotifications } from './modules/notifications/notification.writer';
import { createSocketGateway } from './modules/sockets/socket.gateway';
import type { ServerContext } from './shared/context';
import { openDatabase } from './shared/database/connection';
import { migrateDatabase } from './shared/database/migrate';
import { drainConnections, startListening } from './shared/http/listener';
import { startJobWorker } from './shared/jobs/jobQueue';
import type { Logger } from './shared/logger';
import { EventBus } from './shared/realtime/eventBus';

interface RunningServer {
  context: ServerContext;
  port: number;
  stop: () => Promise<void>;
}

/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Closing a connection waits for its peer, and a frozen database or SMTP server never answers. */
const CLOSE_TIMEOUT_MS = 8000;

/** Migrates the database, then starts HTTP, sockets and jobs. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);
  const db = openDatabase(config.DATABASE_URL, logger);
  const bus = new EventBus(config.DATABASE_URL, logger);
  const context: ServerContext = {
    config,
    db,
    logger,
    writeQueueNotifications,
    publishEvents: (events) => bus.publish(events),
  };

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, WEB_APP_DIRECTORY),
  );
  const gateway = createSocketGateway(context, httpServer);
  await bus.start(gateway);
  const stopJobWorker = await startJobWorker(context, jobs);
  const port = await startListening(httpServer, config.HOST, config.PORT);
  logger.info({ event: 'server.started', host: config.HOST, port }, 'Turnwell is listening');

  const closeDatabaseClients = async (): Promise<void> => {
    await stopJobWorker();
    await bus.stop();
    await db.$client.end();
  };
  const stop = async (): Promise<void> => {
    const drain = drainConnections(httpServer);
    gateway.close();
    await drain;
    await Promise.race([closeDatabaseClients(), delay(CLOSE_TIMEOUT_MS, null, { ref: false })]);
  };
  return { context, port, stop };
}
