// Starts the fake content server, then Expo on the dev entry point. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { buildSampleCatalog } from './samples/buildSampleCatalog.js';
import { createFakeServer } from './server/createFakeServer.js';

const port = Number(process.env.FAKE_SERVER_PORT ?? 8787);
const catalog = await buildSampleCatalog({});
// The app only takes a newer version, and content/ may have changed since the last start.
const version = Math.floor(Date.now() / 1000);
const server = createFakeServer({ catalog: { ...catalog, meta: { ...catalog.meta, version } } });

try {
  // Like Expo, it listens on the local network so that a phone can reach it.
  await server.listen({ port, host: '0.0.0.0' });
} catch (error) {
  console.error(
    `The fake server cannot listen on port ${port} (${error.code}). Set FAKE_SERVER_PORT.`,
  );
  process.exit(1);
}
console.log(`Fake content server: http://localhost:${port}`);

const expoCliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const expo = spawn(process.execPath, [expoCliPath, 'start', ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  env: { ...process.env, EXPO_PUBLIC_FAKE_SERVER_PORT: String(port) },
  stdio: 'inherit',
});
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
