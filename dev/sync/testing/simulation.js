// Plays a scenario of randomScenario.js on three devices, then checks where they end up.
import { randomUUID } from 'node:crypto';
import * as core from '@plumjar/core';
import { resolveStep } from '@plumjar/core/testing/randomActions.js';
import { createMemberDraft } from '@plumjar/core/testing/testFamily.js';
import { createMemoryStorage } from '@plumjar/mobile-app/testing/memoryStorage.js';
import {
  assertDevicesAgree,
  deliverRequest,
  launchDevice,
  loseReply,
  loseRequest,
} from './testDevice.js';
import { WriteLog } from './writeLog.js';

// Pushing, resending for a revived member, and pulling the corrections take one round each, and a
// device learns of the revival one round after it was pushed.
const FINAL_SYNC_ROUND_COUNT = 4;
const STORAGE_WRITE_METHODS = ['setItem', 'setMany', 'removeMany'];

class Simulation {
  devices = [];
  writeLog = new WriteLog();
  delayedRequests = [];

  requestOutcomes = {
    delivered: deliverRequest,
    requestLost: loseRequest,
    replyLost: loseReply,
    requestDelayed: (sendRequest) => {
      this.delayedRequests.push(sendRequest);
      return loseRequest();
    },
    repeatedWithFirstReply: (sendRequest) => sendRequest().finally(sendRequest),
    repeatedWithSecondReply: (sendRequest) => sendRequest().then(sendRequest),
  };

  eventHandlers = {
    action: (device, { step }) => this.runStep(device, step),
    renameMember: (device, { memberIndex }) => this.renameMember(device, memberIndex),
    sync: (device, { requests }) => this.syncWithFaults(device, requests),
    crash: (device, { completedWriteCount }) => this.crashDuringSync(device, completedWriteCount),
    backUpServer: () => this.backUpServer(),
    restoreServer: () => this.backend.restoreAccount(this.accountId, this.serverBackup),
  };

  constructor(backend) {
    this.backend = backend;
  }

  async setUpDevices({ batchRecordCount, clockSkewsMs, hasLateDevice, sharedSteps }) {
    const subject = randomUUID();
    const batchLimits = { maxRecordCount: batchRecordCount, maxByteCount: 20_000 };
    for (const [index, skewMs] of clockSkewsMs.entries()) {
      const device = await launchDevice(this.backend, `device ${index}`, { batchLimits });
      device.clock.time += skewMs;
      device.interceptSync = loseRequest;
      if (hasLateDevice && index === 2) await device.addMember('Lee');
      await device.signIn(subject);
      this.devices.push(device);
    }

    const [firstDevice] = this.devices;
    this.accountId = firstDevice.familyStore.getState().syncState.accountId;
    await this.backUpServer();
    await firstDevice.addPlan(await firstDevice.addMember('Lee'));
    await firstDevice.addPlan(await firstDevice.addMember('Mia'));
    for (const step of sharedSteps) await this.runStep(firstDevice, step);
    for (const device of this.devices.slice(0, hasLateDevice ? 2 : 3))
      await this.syncDevice(device);
  }

  async runEvent(event) {
    for (const device of this.devices) device.clock.time += event.elapsedMs;
    await this.eventHandlers[event.type](this.devices[event.deviceIndex], event);
  }

  async runStep(device, step) {
    const { previousSnapshot, resolvedStep, changes } = await device.familyStore.transact(
      ({ snapshot }) => {
        const resolved = resolveStep(snapshot, step, device.createId);
        if (!resolved) return {};
        const context = { ...device.getActionContext(), ...resolved.contextOverrides };
        const result = core.executeAction(snapshot, resolved.action, resolved.input, context);
        return { ...result, previousSnapshot: snapshot, resolvedStep: resolved };
      },
    );
    if (changes) this.writeLog.logAction(previousSnapshot, resolvedStep, changes);
  }

  async renameMember(device, memberIndex) {
    const member = (await device.runQuery(core.listMembers))[memberIndex];
    if (!member) return;
    const draft = createMemberDraft(member.name === 'Kim' ? 'Sam' : 'Kim');
    await device.runAction(core.updateMember, { memberId: member.id, draft });
  }

  async backUpServer() {
    this.serverBackup = await this.backend.backUpAccount(this.accountId);
  }

  /** A device reaches the backend only inside this call. */
  async syncDevice(device, interceptSync = deliverRequest) {
    const { engine } = device;
    device.interceptSync = interceptSync;
    try {
      if (engine.getState().status === 'needsChoice') {
        const { pairs } = await engine.previewChoice();
        await engine.mergeLocalData(pairs.map(({ localRecord }) => localRecord.id));
      }
      await engine.syncNow();
    } catch (error) {
      if (error.code !== 'network') throw error;
    }
    device.interceptSync = loseRequest;
  }

  async syncWithFaults(device, requests) {
    const earlierRequests = this.delayedRequests.splice(0);
    const remainingRequests = [...requests];
    await this.syncDevice(device, async (sendRequest) => {
      const { outcome = 'delivered', step } = remainingRequests.shift() ?? {};
      if (step) await this.runStep(device, step);
      return this.requestOutcomes[outcome](sendRequest);
    });
    for (const sendRequest of earlierRequests) await sendRequest();
  }

  /** Restarts the device from what its storage held after `completedWriteCount` writes of a sync. */
  async crashDuringSync(device, completedWriteCount) {
    const { storage } = device;
    let writeCount = 0;
    let valuesAtCrash = null;
    for (const method of STORAGE_WRITE_METHODS) {
      const write = storage[method];
      storage[method] = (...parameters) => {
        if (writeCount++ === completedWriteCount) valuesAtCrash = new Map(storage.values);
        return write(...parameters);
      };
    }
    await this.syncDevice(device, (sendRequest) => (valuesAtCrash ? loseRequest() : sendRequest()));
    device.storage = createMemoryStorage(Object.fromEntries(valuesAtCrash ?? storage.values));
    await device.launchApp();
  }
}

export async function assertScenarioConverges(backend, scenario) {
  const simulation = new Simulation(backend);
  await simulation.setUpDevices(scenario);
  for (const event of scenario.events) await simulation.runEvent(event);

  const { devices, writeLog } = simulation;
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round++) {
    for (const device of devices) await simulation.syncDevice(device);
  }
  await assertDevicesAgree(...devices);
  await devices[0].runQuery((snapshot) => writeLog.assertNothingLost(snapshot));
}
