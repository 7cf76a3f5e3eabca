import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { JOB_DELAY_MS, startBackgroundJob } from './backgroundJob.js';

async function waitForDelay() {
  mock.timers.tick(JOB_DELAY_MS);
  await flushPromises();
}

function startJob(implementation) {
  const store = createStore(() => ({}));
  const runJob = mock.fn(implementation);
  const job = startBackgroundJob({ name: 'test', runJob, stores: [store] });
  return { job, changeStore: () => store.setState({}), getRunCount: () => runJob.mock.callCount() };
}

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.reset());

test('a burst of changes shares one delayed run', async () => {
  const { changeStore, getRunCount } = startJob();
  changeStore();
  changeStore();
  await flushPromises();
  assert.equal(getRunCount(), 0);
  await waitForDelay();
  assert.equal(getRunCount(), 1);
});

test('a change during a run starts another run after it', async () => {
  let finishRun;
  const { changeStore, getRunCount } = startJob(
    () => new Promise((resolve) => (finishRun = resolve)),
  );
  await waitForDelay();
  changeStore();
  await waitForDelay();
  assert.equal(getRunCount(), 1);
  finishRun();
  await flushPromises();
  assert.equal(getRunCount(), 2);
});

test('leaving the foreground starts the delayed run at once', async () => {
  const { job, getRunCount } = startJob();
  job.setIsForeground(false);
  await flushPromises();
  assert.equal(getRunCount(), 1);
});

test('a change in the background runs without a delay', async () => {
  const { job, changeStore, getRunCount } = startJob();
  job.setIsForeground(false);
  await flushPromises();
  changeStore();
  await flushPromises();
  assert.equal(getRunCount(), 2);
});

test('a failed run does not prevent the next one', async () => {
  mock.method(console, 'warn', () => {});
  const { changeStore, getRunCount } = startJob(() => Promise.reject(new Error('Unavailable')));
  await waitForDelay();
  changeStore();
  await waitForDelay();
  assert.equal(getRunCount(), 2);
});

test('a stopped job does not run', async () => {
  const { job, changeStore, getRunCount } = startJob();
  job.stop();
  changeStore();
  await waitForDelay();
  assert.equal(getRunCount(), 0);
});
