import { CUSTOM_THEME_ID, getEffectiveThemeId } from '@plumjar/core';
import { getSchemeColor } from '../../../constants';
import { useIsPlus, useSetting } from '../../../hooks';

/** @returns {{ id: string, color: string }} The chosen scheme, or the default if it needs Plus. */
export function useActiveScheme() {
  const id = getEffectiveThemeId(useIsPlus(), useSetting('theme'));
  const customColor = useSetting('customColor');
  return { id, color: id === CUSTOM_THEME_ID ? customColor : getSchemeColor(id) };
}
