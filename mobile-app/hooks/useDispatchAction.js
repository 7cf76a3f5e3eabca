import { findMember, getBalance } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { announce } from '../components/feedback/announce';
import { playHaptic } from '../components/feedback/haptics';
import { showToast } from '../components/feedback/toast';
import { i18n } from '../i18n';
import { useStores } from '../services/AppContext';
import { reportSaveFailure } from './reportSaveFailure';

async function dispatchWithUnlock({ familyStore, lockStore }, action, input) {
  const result = await familyStore.dispatch(action, input);
  const canRetry = result.refusal?.code === 'parentLocked' && (await lockStore.requestUnlock());
  return canRetry ? familyStore.dispatch(action, input) : result;
}

function announceBalances(snapshot, ledgerEntries = []) {
  const memberIds = [...new Set(ledgerEntries.map(({ memberId }) => memberId))];
  const messages = memberIds.map((memberId) =>
    i18n.t('shell.balanceChanged', {
      name: findMember(snapshot, memberId).name,
      count: getBalance(snapshot, memberId),
    }),
  );
  if (messages.length > 0) announce(messages.join(' '));
}

/** Shows why a rule refused an action. */
export function showRefusal({ code, params }) {
  playHaptic('warning');
  showToast({ tone: 'warning', message: i18n.t(`refusals.${code}`, params) });
}

/**
 * Returns `dispatchAction(action, input)`, the way in which screens change records. It asks for the
 * PIN, opens the paywall, or reports a refusal or a failed write, and never rejects.
 * @returns {(action: Function, input?: object) => Promise<object | null>} Resolves to the changed
 *   records, or to null if the action did not happen.
 */
export function useDispatchAction() {
  const stores = useStores();
  const navigation = useNavigation();

  return useCallback(
    async (action, input) => {
      try {
        const { changes, refusal } = await dispatchWithUnlock(stores, action, input);
        if (changes) {
          announceBalances(stores.familyStore.getState().snapshot, changes.ledgerEntries);
          return changes;
        }
        if (refusal.code === 'plusRequired') navigation.navigate('Plus', refusal.params);
        else if (refusal.code !== 'parentLocked') showRefusal(refusal);
      } catch (error) {
        reportSaveFailure(error);
      }
      return null;
    },
    [stores, navigation],
  );
}
