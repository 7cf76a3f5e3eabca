import { deleteSpecialPlan, findSpecialPlanView } from '@plumjar/core';
import Clock from 'lucide-react-native/icons/clock';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  EditDeleteButtons,
  MissingRecord,
  Screen,
  TitleBar,
  confirm,
} from '../../../components';
import {
  useDateFormat,
  useDispatchAction,
  useFamilyQuery,
  useGoBack,
  useToday,
} from '../../../hooks';
import AchievementConfetti from '../components/AchievementConfetti';
import GoalItemRow from '../components/GoalItemRow';
import SpecialPlanEntries from '../components/SpecialPlanEntries';
import SpecialPlanSummary from '../components/SpecialPlanSummary';

export default function SpecialPlanDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const dispatchAction = useDispatchAction();
  const goBack = useGoBack();
  // Keeps a deleted plan on screen while the screen slides away.
  const [viewBeforeDeletion, setViewBeforeDeletion] = useState(null);
  const specialPlanId = route.params?.specialPlanId;
  const view =
    useFamilyQuery(findSpecialPlanView, { specialPlanId, today: useToday() }) ?? viewBeforeDeletion;

  if (!view) return <MissingRecord />;

  const { specialPlan, items, status, achievedAt } = view;
  const isAchieved = status === 'achieved';

  const handleEdit = () => navigation.navigate('EditSpecialPlan', { specialPlanId });

  async function handleDelete() {
    const reversesPoints = isAchieved && specialPlan.points > 0;
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('specialPlans.deleteTitle', { title: specialPlan.title }),
      message: reversesPoints
        ? t('specialPlans.deleteAchievedMessage', { count: specialPlan.points })
        : t('specialPlans.deleteMessage'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setViewBeforeDeletion(view);
    if (await dispatchAction(deleteSpecialPlan, { specialPlanId })) goBack();
    else setViewBeforeDeletion(null);
  }

  return (
    <>
      <Screen header={<TitleBar title={t('specialPlans.detailTitle')} />}>
        <Card>
          <SpecialPlanSummary view={view} />
        </Card>
        {items.length === 0 ? (
          <Banner message={t('specialPlans.noItems')} onAction={handleEdit} />
        ) : (
          <Card isList>
            {items.map((item) => (
              <GoalItemRow key={item.id} item={item} />
            ))}
          </Card>
        )}
        {isAchieved && (
          <Banner
            tone="success"
            icon={PartyPopper}
            message={t('specialPlans.achievedOn', { date: formatDate(achievedAt) })}
          />
        )}
        {status === 'expired' && (
          <Banner tone="warning" icon={Clock} message={t('specialPlans.expiredHint')} />
        )}
        <EditDeleteButtons onEdit={handleEdit} onDelete={handleDelete} />
        <SpecialPlanEntries specialPlan={specialPlan} />
      </Screen>
      <AchievementConfetti isAchieved={isAchieved} />
    </>
  );
}
