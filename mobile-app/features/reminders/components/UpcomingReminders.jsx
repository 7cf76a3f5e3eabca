import { PENDING_REMINDER_LIMIT, getPlanRef, getUpcomingReminders } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText, Banner, Card, EmojiTile, ListRow, Skeleton } from '../../../components';
import { useDateFormat, useFamilyQuery, useSetting } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

const ROW_COUNT = 5;
const DEFAULT_EMOJI = '⏰';

export default function UpcomingReminders() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormat();
  const navigation = useNavigation();
  const { now, today } = useStore(useStores().clockStore);
  const mutedMemberIds = useSetting('mutedMemberIds');
  const upcoming = useFamilyQuery(getUpcomingReminders, { now, mutedMemberIds });

  const formatDay = (date) => (date === today ? t('common.today') : formatDate(date, 'dayMonth'));

  if (!upcoming) return <Skeleton height={160} />;

  const { reminders, hasMore } = upcoming;
  if (reminders.length === 0) {
    return (
      <Card>
        <AppText variant="small" tone="muted" isCentered>
          {t('reminders.empty')}
        </AppText>
      </Card>
    );
  }

  const limitMessage = t('reminders.limit', {
    limit: PENDING_REMINDER_LIMIT,
    date: formatDate(reminders.at(-1).time, 'dayMonth'),
  });
  return (
    <>
      <Card isList>
        {reminders.slice(0, ROW_COUNT).map(({ member, plan, time }) => (
          <ListRow
            key={`${plan.id} ${time}`}
            leading={<EmojiTile emoji={plan.emoji ?? DEFAULT_EMOJI} size={40} />}
            title={plan.title}
            subtitle={`${member.name} · ${formatDay(plan.date)} ${formatTime(time)}`}
            onPress={() => navigation.navigate('PlanDetail', getPlanRef(plan))}
          />
        ))}
      </Card>
      {hasMore && <Banner tone="muted" icon={Info} message={limitMessage} />}
    </>
  );
}
