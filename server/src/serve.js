import { createServer } from './http/createServer.js';
import { readServerSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Stops accepting connections and lets requests in progress finish. */
async function stopServer(app) {
  app.log.info('Shutting down');
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

try {
  const settings = readServerSettings(process.env);
  const app = await createServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopServer(app));
  await app.listen({ host: settings.host, port: settings.port });
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
