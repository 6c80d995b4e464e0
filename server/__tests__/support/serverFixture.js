import { startServerProcess } from '../../../test/support/processes.js';
import { setUpPublishingFixture } from './publishingFixture.js';

/** Adds `startServer(options)` to the publishing fixture. Its processes end with the test. */
export function setUpServerFixture() {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL'))));

  const fixture = setUpPublishingFixture();
  fixture.startServer = async (options) => {
    const server = await startServerProcess({ databaseUrl: fixture.database.url, ...options });
    servers.push(server);
    return server;
  };
  return fixture;
}
