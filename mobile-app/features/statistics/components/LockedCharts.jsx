import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '../../../components';
import { useFeatureGate } from '../../../hooks';

export default function LockedCharts() {
  const { t } = useTranslation();
  const requestFeature = useFeatureGate();

  const handleAction = () => requestFeature('charts');

  return (
    <Card isList>
      <EmptyState
        icon={Lock}
        title={t('statistics.locked.title')}
        message={t('statistics.locked.message')}
        actionLabel={t('statistics.locked.action')}
        onAction={handleAction}
      />
    </Card>
  );
}
