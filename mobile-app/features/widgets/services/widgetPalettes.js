import { createTheme } from '../../../constants';

/** @returns {import('../../../services/widgets').WidgetPalette} */
export function toWidgetPalette({ colors, gradients }) {
  return {
    background: colors.card,
    text: colors.text,
    textMuted: colors.textMuted,
    primary: colors.primary,
    statuses: {
      pending: colors.textMuted,
      waiting: colors.primary,
      done: colors.success,
      notDone: colors.danger,
    },
    heroGradient: gradients.hero,
    onHero: colors.onHero,
  };
}

/** One palette for each system appearance. They are equal unless `appearance` is 'system'. */
export function createWidgetPalettes({ primaryColor, appearance }) {
  return {
    light: toWidgetPalette(createTheme({ primaryColor, isDark: appearance === 'dark' })),
    dark: toWidgetPalette(createTheme({ primaryColor, isDark: appearance !== 'light' })),
  };
}
