export { blockCommits } from './blockCommits.js';
export { startDatabaseProxy } from './databaseProxy.js';
export * from './sampleRecords.js';
export { createScratchDatabase } from './scratchDatabase.js';
export { startServerProcess } from './serverProcess.js';
export { sendRequest, signInClient } from './testClient.js';
export { startTestServer } from './testServer.js';
export { startTokenIssuer } from './tokenIssuer.js';
export { waitUntil } from './waitUntil.js';
