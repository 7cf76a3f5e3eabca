import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Card, DeleteRow, ListRow } from '../../../../components';
import { useToday } from '../../../../hooks';
import { usePlanActions } from '../../hooks/usePlanActions';

function ActionRow(rowProps) {
  return <ListRow accessory={null} {...rowProps} />;
}

/** The secondary actions that the plan's status allows. */
export default function ActionList({ detail }) {
  const { t } = useTranslation();
  const actions = usePlanActions(detail);
  const { plan, status, isSkipped, isExcused } = detail.planView;
  const isPending = status === 'pending';
  const isInFuture = plan.date > useToday();

  return (
    <Card isList>
      {isPending && !isExcused && (
        <ActionRow icon={SkipForward} title={t('plans.detail.skip')} onPress={actions.handleSkip} />
      )}
      {isSkipped && (
        <ActionRow icon={Undo2} title={t('plans.detail.unskip')} onPress={actions.handleUnskip} />
      )}
      {isPending && !isSkipped && (
        <ActionRow
          icon={ArrowRight}
          title={isInFuture ? t('plans.detail.moveToNextDay') : t('plans.detail.moveToTomorrow')}
          onPress={actions.handlePostpone}
        />
      )}
      {status !== 'notDone' && (
        <ActionRow
          icon={CircleX}
          title={t('plans.detail.markNotDone')}
          onPress={actions.handleMarkNotDone}
        />
      )}
      <ActionRow icon={Pencil} title={t('common.edit')} onPress={actions.handleEdit} />
      <DeleteRow onPress={actions.handleDelete} />
    </Card>
  );
}
