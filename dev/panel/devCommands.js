import { openSettingsStore } from '@plumjar/mobile-app/store/settingsStore';
import { saveSnapshot } from '@plumjar/mobile-app/testing/saveSnapshot';
import { createDemoFamily } from '../families/demoFamily';

async function setPlus({ billing, storage }, isPlus) {
  const entitlement = await (isPlus ? billing.grantPlus('lifetime') : billing.revokePlus());
  const settingsStore = await openSettingsStore(storage);
  await settingsStore.update({ entitlement });
}

async function togglePlus(services) {
  const { plus } = await services.billing.getEntitlement();
  await setPlus(services, !plus);
}

async function resetDevice({ storage }) {
  await storage.removeMany(await storage.getAllKeys());
}

/** Three members need Plus. */
async function loadDemoFamily(services) {
  const snapshot = createDemoFamily(services);
  await resetDevice(services);
  await saveSnapshot(services.storage, snapshot);
  await setPlus(services, true);
}

export const DEV_COMMANDS = [
  { label: 'Demo family', runCommand: loadDemoFamily },
  { label: 'Flip Plus', runCommand: togglePlus },
  { label: 'Reset', runCommand: resetDevice },
];
