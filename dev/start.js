// `npm run dev`: Expo's dev server and, with DATABASE_URL, the real backend and a local provider.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startDevBackend } from './server/index.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

async function startBackend(databaseUrl) {
  if (!databaseUrl) {
    console.log('DATABASE_URL is not set, so sync uses an in-memory backend inside the page.');
    return null;
  }
  try {
    const backend = await startDevBackend({ databaseUrl });
    console.log(`Backend on ${backend.url}, test sign-in on ${backend.providerUrl}`);
    return backend;
  } catch (error) {
    console.error(`Cannot start the backend on DATABASE_URL: ${error.message || error.code}`);
    process.exit(1);
  }
}

const backend = await startBackend(process.env.DATABASE_URL);

const expoProcess = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--web', '--localhost', ...process.argv.slice(2)],
  {
    cwd: import.meta.dirname,
    env: { ...process.env, ...OFFLINE_ENV, EXPO_PUBLIC_DEV_BACKEND: JSON.stringify(backend) },
    stdio: 'inherit',
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expoProcess.kill(signal));

const [exitCode] = await once(expoProcess, 'exit');
await backend?.close();
process.exitCode = exitCode ?? 0;
