import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './waitUntil.js';

const SERVE_PATH = fileURLToPath(new URL('../../server/src/serve.js', import.meta.url));
const CLI_PATH = fileURLToPath(new URL('../../server/src/cli.js', import.meta.url));

/** Returns `{ child, output, exit }`; `exit` resolves to `{ exitCode, stdout, stderr }`. */
function spawnScript(scriptPath, args, { databaseUrl = '', environment }) {
  const child = spawn(process.execPath, [scriptPath, ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    child[streamName].setEncoding('utf8').on('data', (text) => (output[streamName] += text));
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, exit };
}

export function spawnCatalogCommand(args, options = {}) {
  return spawnScript(CLI_PATH, args, options);
}

/** Runs `npm run catalog -- ...args`. Resolves to `{ exitCode, stdout, stderr }`. */
export function runCatalogCommand(args, options) {
  return spawnCatalogCommand(args, options).exit;
}

/** Starts `npm run server` on a free loopback port. Returns `{ url, pid, output, stop }`. */
export async function startServerProcess({ databaseUrl, environment }) {
  const { child, output, exit } = spawnScript(SERVE_PATH, [], {
    databaseUrl,
    environment: { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });

  async function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return exit;
  }

  try {
    const url = await waitUntil(async () => {
      if (child.exitCode !== null) throw new Error(`The server exited: ${(await exit).stderr}`);
      return /Server listening at (http:[^"]+)/.exec(output.stdout)?.[1];
    });
    return { url, pid: child.pid, output, stop: stopProcess };
  } catch (error) {
    await stopProcess('SIGKILL');
    throw error;
  }
}
