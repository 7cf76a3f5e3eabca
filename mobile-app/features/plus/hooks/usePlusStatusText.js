import { getPlusStatus } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDateFormat, useSetting } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/** One sentence on whether the family has Plus, and until when. */
export function usePlusStatusText() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const entitlement = useSetting('entitlement');
  const status = useStore(useStores().clockStore, ({ now }) => getPlusStatus(entitlement, now));
  const date = entitlement?.expiresAt && formatDate(entitlement.expiresAt);
  return t(`plus.statuses.${status}`, { date });
}
