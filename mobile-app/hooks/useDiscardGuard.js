import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../components/overlays/prompts';
import { useStores } from '../services/AppContext';
import { useGoBack } from './useGoBack';

/**
 * Asks before the screen is removed while `isDirty` is true.
 *
 * @param {boolean} isDirty
 * @returns {{ leaveEditor: (navigate?: () => void) => void }} Call `leaveEditor` after a save or a
 *   delete. It goes back, or runs `navigate`, without asking.
 */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockStore } = useStores();
  const goBack = useGoBack();
  const isLeavingRef = useRef(false);

  async function confirmDiscard() {
    // While the app is locked, a child must not discard a parent's input.
    if (!(await lockStore.requestUnlock())) return false;
    return confirm({
      title: t('components.discardTitle'),
      message: t('components.discardMessage'),
      confirmLabel: t('components.discard'),
      cancelLabel: t('components.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function leaveEditor(navigate = goBack) {
    isLeavingRef.current = true;
    navigate();
  }

  return { leaveEditor };
}
