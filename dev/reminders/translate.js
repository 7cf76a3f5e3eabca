// The app's own i18next instance needs a device, so Node gets one with only the reminder texts.
import { createRequire } from 'node:module';
import { createInstance } from 'i18next';

const require = createRequire(import.meta.url);
const reminders = require('@plumjar/mobile-app/i18n/locales/en/reminders.json');

export const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { reminders } } },
  interpolation: { escapeValue: false },
});
