// The production entry point.
import { readConfig } from './config.js';
import { runServer } from './runServer.js';

try {
  await runServer(readConfig(process.env));
} catch (error) {
  // A refused connection to a host with several addresses has a code but an empty message.
  console.error(`The backend cannot start: ${error.message || error.code}`);
  process.exit(1);
}
