import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useReducer, useSyncExternalStore } from 'react';
import { useStores } from '../services/AppContext';
import { createQueryReader } from '../store/queryReader';

/** A screen that is mounted but hidden ignores changes, and catches up when it regains focus. */
function useFocusedSubscription(familyStore) {
  const navigation = useContext(NavigationContext);
  return useCallback(
    (onChange) => {
      if (!navigation) return familyStore.subscribe(onChange);
      const unsubscribers = [
        familyStore.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [familyStore, navigation],
  );
}

/**
 * Returns `query(snapshot, params)`, and renders again only when that changes by value.
 * The result is undefined while the months that the query reads are loading; a query of members,
 * tags, gifts, special plans, templates, excuses or balances never waits.
 * @param {Function} query A module-level function that returns plain objects and arrays.
 * @param {*} [params] A JSON value.
 */
export function useFamilyQuery(query, params) {
  const { familyStore } = useStores();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  const paramsJson = JSON.stringify({ params });

  const readResult = useMemo(() => {
    const stableParams = JSON.parse(paramsJson).params;
    return createQueryReader(
      familyStore,
      (snapshot) => query(snapshot, stableParams),
      requestRender,
    );
  }, [familyStore, query, paramsJson]);

  return useSyncExternalStore(useFocusedSubscription(familyStore), readResult);
}
