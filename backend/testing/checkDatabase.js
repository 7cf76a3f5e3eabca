// Runs before the tests, so that a missing database server is one line and not many stack traces.
import { findDatabaseProblem } from './scratchDatabase.js';

const problem = await findDatabaseProblem();
if (problem) {
  console.error(problem);
  process.exitCode = 1;
}
