import { approvePlans, declinePlans, getPlanRef } from '@plumjar/core';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Sheet } from '../../../components';
import { SPACING } from '../../../constants';
import { useDispatchAction } from '../../../hooks';
import ApprovalRow from './ApprovalRow';

/** A banner for the plans that wait for approval, and the sheet that settles them. */
export default function Approvals({ planViews }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const plans = planViews.map(({ plan }) => plan);
  if (isSheetOpen && plans.length === 0) setIsSheetOpen(false);

  const settlePlans = (action, selectedPlans) =>
    dispatchAction(action, { planRefs: selectedPlans.map(getPlanRef) });

  return (
    <>
      {plans.length > 0 && (
        <Banner
          icon={BadgeCheck}
          message={t('today.waiting', { count: plans.length })}
          onAction={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t('today.approvalsTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        {plans.map((plan) => (
          <ApprovalRow
            key={plan.id}
            plan={plan}
            onApprove={() => settlePlans(approvePlans, [plan])}
            onDecline={() => settlePlans(declinePlans, [plan])}
          />
        ))}
        {plans.length > 1 && (
          <View style={styles.bulkActions}>
            <Button
              size="large"
              haptic="success"
              label={t('today.approveAll')}
              onPress={() => settlePlans(approvePlans, plans)}
            />
            <Button
              variant="text"
              label={t('today.declineAll')}
              onPress={() => settlePlans(declinePlans, plans)}
            />
          </View>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bulkActions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
