import { createServer } from './http/createServer.js';
import { readServerSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections and lets requests in progress finish. */
async function stopServer(app) {
  app.log.info('Shutting down');
  // A keep-alive connection that is busy now would stay open after its response.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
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
