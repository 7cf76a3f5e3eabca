import { toInstant } from '@plumjar/core';
import { TestFamily } from '@plumjar/core/testing/testFamily';
import { createWidgetPalettes } from '../features/widgets/services/widgetPalettes';
import { createWidgetUpdater } from '../features/widgets/services/widgetUpdater';
import { createWidgets } from '../platform/widgets/createWidgets';
import { openStores } from '../store/openStores';
import { createSeededStorage } from './seededStorage';

/** On 11 January, Lee has done Piano and has Reading left. Swimming is on the 12th. */
export function createWidgetFamily() {
  const family = new TestFamily({ isPlus: true });
  family.completePlan(family.addPlan({ time: '16:00' }));
  family.addPlan({ title: 'Reading', time: '19:15', points: 2 });
  family.addPlan({ title: 'Swimming', date: '2027-01-12' });
  return family;
}

function createAllDoneFamily() {
  const family = new TestFamily({ isPlus: true });
  family.completePlan(family.addPlan());
  return family;
}

const NOT_PLUS_TEXTS = ['Plumjar', 'Widgets come with Plumjar Plus'];

/** The states without rows, whose texts are the same on both platforms. */
export const WIDGET_STATE_CASES = [
  {
    state: 'empty',
    family: new TestFamily({ isPlus: true }),
    plansTexts: ['🦊 Lee', '★ 0', 'Nothing to do today'],
    balanceTexts: ['🦊 Lee', '0', 'points', 'Nothing to do today'],
  },
  {
    state: 'all-done',
    family: createAllDoneFamily(),
    plansTexts: ['🦊 Lee', '1/1 today', '★ 5', 'All done for today 🎉'],
    balanceTexts: ['🦊 Lee', '5', 'points', 'All done for today 🎉'],
  },
  {
    state: 'not-Plus',
    family: new TestFamily(),
    plansTexts: NOT_PLUS_TEXTS,
    balanceTexts: NOT_PLUS_TEXTS,
  },
];

/** Publishes the timeline of `family` through the platform's real adapter. */
export async function publishWidgets(family) {
  const storage = await createSeededStorage({ family });
  const stores = await openStores({ storage, getCurrentTime: () => toInstant(family.today) });
  const palettes = createWidgetPalettes({ appearance: 'system' });
  const updateWidgets = createWidgetUpdater({ widgets: createWidgets(), stores, palettes });
  await updateWidgets();
}
