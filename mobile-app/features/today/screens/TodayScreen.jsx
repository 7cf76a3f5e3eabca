import { listMemberDays, listWaitingPlanViews } from '@plumjar/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Screen, Skeleton, TitleBar } from '../../../components';
import { useDateFormat, useFamilyQuery, useToday } from '../../../hooks';
import { LockButton, PinResetBanner } from '../../parentLock';
import Approvals from '../components/Approvals';
import MemberColumns from '../components/MemberColumns';

export default function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const days = useFamilyQuery(listMemberDays, { today });
  const waitingViews = useFamilyQuery(listWaitingPlanViews);
  const dateText = formatDate(today, 'full');

  const handleExcuse = () => navigation.navigate('NewExcuse');

  return (
    <Screen
      isWide
      header={
        <>
          <TitleBar
            leading="menu"
            isLarge
            title={t('routes.Today')}
            subtitle={dateText}
            trailing={<LockButton />}
          />
          <PinResetBanner />
        </>
      }
    >
      {days && waitingViews ? (
        <>
          <Approvals planViews={waitingViews} />
          <MemberColumns days={days} />
          <Button
            variant="text"
            icon={CalendarOff}
            label={t('excuses.add')}
            onPress={handleExcuse}
            style={styles.excuseButton}
          />
        </>
      ) : (
        <Skeleton count={3} height={180} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  excuseButton: { alignSelf: 'center' },
});
