import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button, FieldRow } from '../../../../components';
import { usePlanActions } from '../../hooks/usePlanActions';

/** The main action for the plan's current status. */
export default function StatusButtons({ detail }) {
  const { t } = useTranslation();
  const { handleApprove, handleComplete, handleDecline, handleReopen } = usePlanActions(detail);
  const { status, isWaiting } = detail.planView;

  if (isWaiting) {
    return (
      <FieldRow>
        <Button
          size="large"
          variant="secondary"
          label={t('plans.detail.decline')}
          onPress={handleDecline}
        />
        <Button
          size="large"
          icon={Check}
          label={t('plans.detail.approve')}
          haptic="success"
          onPress={handleApprove}
        />
      </FieldRow>
    );
  }
  if (status === 'pending') {
    return (
      <Button
        size="large"
        icon={Check}
        label={t('plans.detail.complete')}
        haptic="success"
        onPress={handleComplete}
      />
    );
  }
  return (
    <Button
      size="large"
      variant="secondary"
      icon={Undo2}
      label={t('common.undo')}
      onPress={handleReopen}
    />
  );
}
