// A device for tests: the real store and sync engine, on in-memory storage and a manual clock.
import assert from 'node:assert/strict';
import * as core from '@plumjar/core';
import { assertFamilyInvariants } from '@plumjar/core/testing/invariants.js';
import {
  buildPlanDraft,
  createIdGenerator,
  createMemberDraft,
} from '@plumjar/core/testing/testFamily.js';
import { createSyncEngine } from '@plumjar/mobile-app/features/account/services/syncEngine.js';
import { BackendError } from '@plumjar/mobile-app/services/backend.js';
import { openFamilyStore } from '@plumjar/mobile-app/store/familyStore.js';
import { createMemoryStorage } from '@plumjar/mobile-app/testing/memoryStorage.js';
import {
  createMemorySecureStore,
  createTestDeviceStatus,
} from '@plumjar/mobile-app/testing/syncServices.js';
import { ManualClock, flushPromises } from './manualClock.js';

// Values for `interceptSync`. Each takes the function that delivers the request to the backend.
export const deliverRequest = (sendRequest) => sendRequest();
export const loseRequest = () => Promise.reject(new BackendError('network'));
export const loseReply = (sendRequest) => sendRequest().then(loseRequest);

export class TestDevice {
  clock = new ManualClock();
  storage = createMemoryStorage();
  secureStore = createMemorySecureStore();
  deviceStatus = createTestDeviceStatus();
  interceptSync = deliverRequest;
  randomFraction = 0;
  /** @type {{ token: string, cursor: string | null, changes: object, time: number }[]} */
  requests = [];

  constructor(backend, name, { batchLimits } = {}) {
    this.backend = backend;
    this.batchLimits = batchLimits;
    this.createId = createIdGenerator(name);
  }

  /** Also restarts: only what is in storage carries over. */
  async launchApp() {
    await this.engine?.stop();
    const { storage, secureStore, deviceStatus, clock, batchLimits } = this;
    const getActionContext = () => this.getActionContext();
    this.familyStore = await openFamilyStore({ storage, getActionContext });
    this.engine = createSyncEngine({
      backend: { ...this.backend, sync: (token, request) => this.#sendSyncRequest(token, request) },
      familyStore: this.familyStore,
      storage,
      secureStore,
      deviceStatus,
      batchLimits,
      timers: clock,
      getCurrentTime: () => new Date(clock.time),
      getRandomFraction: () => this.randomFraction,
    });
    await this.engine.start();
    await flushPromises();
    return this;
  }

  #sendSyncRequest(token, request) {
    this.requests.push({ ...request, token, time: this.clock.time });
    return this.interceptSync(() => this.backend.sync(token, request));
  }

  /** The backend processes the next request at once. @returns A function that delivers the reply. */
  holdNextReply() {
    let resolveHold;
    const hold = new Promise((resolve) => (resolveHold = resolve));
    this.interceptSync = (sendRequest) => {
      this.interceptSync = deliverRequest;
      return sendRequest().finally(() => hold);
    };
    return async () => {
      resolveHold();
      await flushPromises();
    };
  }

  async signIn(subject = 'parent') {
    await this.engine.signIn(await this.backend.createCredentials(subject));
    await flushPromises();
  }

  getActionContext() {
    const time = new Date(this.clock.time);
    const [now, today] = [time.toISOString(), core.toLocalDate(time)];
    return { now, today, createId: this.createId, isPlus: true, isLocked: false };
  }

  /** Returns the changed records, and fails the test on a refusal. */
  async runAction(action, input) {
    const { changes, refusal } = await this.familyStore.dispatch(action, input);
    assert.equal(refusal, undefined);
    return changes;
  }

  /** Bypasses the actions, for records that they would not create. */
  async writeRecords(records) {
    await this.familyStore.transact(({ snapshot }) => ({
      snapshot: core.applyLocalChanges(snapshot, records),
    }));
  }

  async addMember(name) {
    return (await this.runAction(core.createMember, { draft: createMemberDraft(name) })).members[0];
  }

  /** Worth 5 points unless `fields` says otherwise. */
  async addPlan(member, fields) {
    const { today } = this.getActionContext();
    const draft = buildPlanDraft({ memberId: member.id, date: today, ...fields });
    return (await this.runAction(core.createPlans, { draft })).plans[0];
  }

  async addGift(member, fields) {
    const draft = { memberIds: [member.id], name: 'Film', cost: 25, ...fields };
    return (await this.runAction(core.createGifts, { draft })).gifts[0];
  }

  async addTag(name, parentId = null) {
    const draft = { name, color: '#3498DB', parentId };
    return (await this.runAction(core.createTag, { draft })).tags[0];
  }

  addPoints(member, delta) {
    const draft = { delta, note: 'Bonus' };
    return this.runAction(core.adjustPoints, { memberId: member.id, draft });
  }

  completePlan(planRef) {
    return this.runAction(core.completePlan, { planRef });
  }

  redeemGift(gift) {
    return this.runAction(core.redeemGift, { giftId: gift.id, redemptionId: this.createId() });
  }

  runQuery(query, input) {
    return this.familyStore.runQuery((snapshot) => query(snapshot, input), { isBulk: true });
  }

  getBalance(member) {
    return core.getBalance(this.familyStore.getState().snapshot, member.id);
  }

  listMemberNames() {
    return core
      .listMembers(this.familyStore.getState().snapshot)
      .map(({ name }) => name)
      .sort();
  }

  /** Every record as JSON data, sorted by id, so that devices compare equal. */
  async readRecords() {
    const entries = core.flattenRecordSet(await this.runQuery(core.getAllRecords));
    entries.sort((left, right) => core.compareStrings(left.record.id, right.record.id));
    return JSON.parse(JSON.stringify(core.buildRecordSet(entries)));
  }
}

export const launchDevice = (backend, name, options) =>
  new TestDevice(backend, name, options).launchApp();

/** Two rounds: one for every device to push, and one to pull what the later ones pushed. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) await device.engine.syncNow();
}

export async function assertDevicesAgree(firstDevice, ...otherDevices) {
  const expectedRecords = await firstDevice.readRecords();
  for (const device of otherDevices) assert.deepEqual(await device.readRecords(), expectedRecords);
  for (const device of [firstDevice, ...otherDevices]) {
    const { status, unsentCount, rejectedCount } = device.engine.getState();
    assert.deepEqual([status, unsentCount, rejectedCount], ['idle', 0, 0]);
    await device.runQuery(assertFamilyInvariants);
  }
}

/** A phone and a tablet on one account. Both hold Lee and a pending 5-point plan. */
export async function createSyncedFamily(backend) {
  const phone = await launchDevice(backend, 'phone');
  const tablet = await launchDevice(backend, 'tablet');
  await phone.signIn();
  await tablet.signIn();
  const lee = await phone.addMember('Lee');
  const plan = await phone.addPlan(lee);
  await syncDevices(phone, tablet);
  phone.requests = [];
  tablet.requests = [];
  return { backend, phone, tablet, lee, plan };
}
