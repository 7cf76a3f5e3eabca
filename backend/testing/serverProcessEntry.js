// Runs the backend as main.js does, but takes its config, test providers included, from argv.
import { runServer } from '../src/host/runServer.js';

const url = await runServer(JSON.parse(process.argv[2]));

process.on('message', () =>
  process.send({ peakMemoryBytes: process.resourceUsage().maxRSS * 1024 }),
);
process.on('disconnect', () => process.exit(1));
// The IPC channel must not keep a drained server alive.
process.channel.unref();
process.send({ url });
