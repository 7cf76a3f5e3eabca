import { createParentLock } from '@plumjar/core';
import { expect } from '@playwright/test';

const PIN = '2468';

/** The settings of a device that starts locked. */
export const LOCKED_SETTINGS = { parentLock: createParentLock({ pin: PIN, salt: 'salt' }) };

export const getPinPrompt = (app) => app.getByRole('dialog', 'Enter your PIN');

/** Types into the open keypad with a hardware keyboard. */
export async function typePin(app, pin = PIN) {
  await expect(app.getDialog().getByLabel('PIN', { exact: true })).toHaveValue('');
  await app.page.keyboard.type(pin);
}
