import { findRedemptionRefusal, getBalance, redeemGift } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic, showToast } from '../../../components';
import { showRefusal, useDispatchAction, useFamilyQuery } from '../../../hooks';
import { useServices } from '../../../services/AppContext';

/**
 * The steps of redeeming a gift. `request` is `{ gift, balance, redemptionId }` from the press on
 * Redeem until it is confirmed or dismissed, and null otherwise.
 */
export function useRedemption({ memberId, onRedeemed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const dispatchAction = useDispatchAction();
  const [request, setRequest] = useState(null);
  const balance = useFamilyQuery(getBalance, memberId);

  const dismissRequest = useCallback(() => setRequest(null), []);

  // The active member and the balance can both change while the screen is hidden.
  useEffect(() => navigation.addListener('blur', dismissRequest), [navigation, dismissRequest]);

  function requestRedemption(giftView) {
    const refusal = findRedemptionRefusal(giftView);
    if (refusal) showRefusal(refusal);
    else setRequest({ gift: giftView.gift, balance, redemptionId: createId() });
  }

  async function confirmRequest() {
    const { gift, redemptionId } = request;
    const input = { giftId: gift.id, redemptionId, confirmedCost: gift.cost };
    const changes = await dispatchAction(redeemGift, input);
    dismissRequest();
    if (!changes?.redemptions) return;
    playHaptic('success');
    showToast({ tone: 'success', message: t('gifts.redeemed', { name: gift.name }) });
    onRedeemed();
  }

  return { request, requestRedemption, confirmRequest, dismissRequest };
}
