/** The browser's pickers and scroll bars follow `color-scheme`; its fonts and speech follow `lang`. */
export function applySystemPreferences({ appearance, pageColor, language }) {
  const root = document.documentElement;
  root.lang = language === 'zh' ? 'zh-Hans' : language;
  root.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  root.style.backgroundColor = pageColor;
}
