import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

const ENTRY_URL = new URL('serverProcessEntry.js', import.meta.url);

// The heap limit also sets how eagerly V8 collects garbage, so it must be the one of `npm start`.
const { scripts } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const [HEAP_LIMIT_FLAG] = scripts.start.match(/--max-old-space-size=\d+/);

/**
 * Starts a backend instance in a child process, on loopback.
 * @param {import('../src/host/server.js').ServerOptions} options
 */
export async function startServerProcess(options) {
  const config = { host: '127.0.0.1', port: 0, rateLimit: Number.MAX_SAFE_INTEGER, ...options };
  const child = fork(ENTRY_URL, [JSON.stringify(config)], {
    silent: true,
    execArgv: [HEAP_LIMIT_FLAG],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exitCodePromise.then(() => [])]);
    if (!message) throw new Error(`The server process exited: ${output}`);
    return message;
  }

  const { url } = await receiveMessage();
  return {
    url,
    getOutput: () => output,
    async getPeakMemoryBytes() {
      child.send('getPeakMemoryBytes');
      return (await receiveMessage()).peakMemoryBytes;
    },
    /** @returns {Promise<number | null>} The exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}
