import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Relays connections to `databaseUrl`, so that a test can cause an outage without stopping
 * PostgreSQL. Returns `{ url, disconnect, reconnect, close }`.
 */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isConnected = true;

  function relayData(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((clientSocket) => {
    if (!isConnected) {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(target);
    relayData(clientSocket, databaseSocket);
    relayData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function disconnectClients() {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    disconnect: disconnectClients,
    reconnect: () => (isConnected = true),
    async close() {
      disconnectClients();
      await once(server.close(), 'close');
    },
  };
}
