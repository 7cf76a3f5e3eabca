import { toInstant } from '@plumjar/core';
import { createSeededStorage } from '@plumjar/mobile-app/testing/seededStorage.js';
import { createLocalBilling } from '../../dev/standIns/localBilling.js';
import { writeBrowserStorage } from './browserStorage.js';

const DEFAULT_TODAY = '2027-01-11';

/** Drives the app in one page, by the accessible names that its users get. */
export class AppDriver {
  /** A console error fails the test unless it matches one of these patterns. */
  expectedErrorPatterns = [];

  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
  }

  /**
   * Opens `path` on a device that holds `family`, at noon of the family's today. The clock runs on.
   * @param {{ family?: object, settings?: object, time?: Date }} [device]
   */
  async open(path, { family, settings, time } = {}) {
    const storage = await createSeededStorage({ family, settings });
    // The dev build checks the cached entitlement against its Billing on start.
    if (family?.isPlus) await createLocalBilling({ storage }).grantPlus('lifetime');
    await writeBrowserStorage(this.page, this.origin, family || settings ? storage.values : []);
    await this.page.clock.install({ time: time ?? toInstant(family?.today ?? DEFAULT_TODAY) });
    await this.goTo(path);
  }

  /** Loads the page again at `path`, as a restart through a link would. */
  goTo(path) {
    return this.page.goto(this.origin + path);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The open sheet. */
  getDialog() {
    return this.page.getByRole('dialog');
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  async openFromMenu(name) {
    await this.pressButton('Menu');
    await this.getByRole('navigation', 'Menu').getByRole('button', { name }).click();
  }
}
