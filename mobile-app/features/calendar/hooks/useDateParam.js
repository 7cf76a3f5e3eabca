import { isValidDate } from '@plumjar/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useToday } from '../../../hooks';

/**
 * Returns `[date, selectDate]`, backed by a parameter of the tab. Today is stored as no
 * parameter, so that the selection moves on at midnight. Pressing the focused tab selects today.
 */
export function useDateParam(paramName) {
  const navigation = useNavigation();
  const dateParam = useRoute().params?.[paramName];
  const today = useToday();

  const selectDate = useCallback(
    (date) => navigation.setParams({ [paramName]: date === today ? undefined : date }),
    [navigation, paramName, today],
  );

  useEffect(() => {
    return navigation.addListener('tabPress', () => {
      if (navigation.isFocused()) selectDate(today);
    });
  }, [navigation, selectDate, today]);

  return [isValidDate(dateParam) ? dateParam : today, selectDate];
}
