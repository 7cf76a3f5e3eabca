import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen, SectionTitle, TitleBar } from '../../../components';
import { useServices } from '../../../services/AppContext';
import MemberSwitches from '../components/MemberSwitches';
import PermissionCard from '../components/PermissionCard';
import UpcomingReminders from '../components/UpcomingReminders';

export default function RemindersScreen() {
  const { t } = useTranslation();
  const { notifier } = useServices();

  return (
    <Screen header={<TitleBar title={t('reminders.title')} />}>
      <PermissionCard />
      {notifier.openExactAlarmSettings && (
        <Card isList>
          <ListRow
            icon={AlarmClock}
            title={t('reminders.exactAlarmTitle')}
            subtitle={t('reminders.exactAlarmMessage')}
            onPress={notifier.openExactAlarmSettings}
          />
        </Card>
      )}
      <MemberSwitches />
      <SectionTitle title={t('reminders.upcoming')} />
      <UpcomingReminders />
    </Screen>
  );
}
