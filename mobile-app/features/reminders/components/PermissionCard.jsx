import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconDisc, Skeleton } from '../../../components';
import { SPACING } from '../../../constants';
import { useServices } from '../../../services/AppContext';
import { useReminderPermission } from '../hooks/useReminderPermission';

const APPEARANCE_BY_PERMISSION = {
  granted: { icon: BellRing, tone: 'success' },
  undetermined: { icon: Bell, tone: 'primary' },
  denied: { icon: BellOff, tone: 'warning' },
};
const DEVICE_TYPE = Platform.OS === 'web' ? 'browser' : 'phone';

/** Says whether this device may show reminders, and offers the next step if it may not. */
export default function PermissionCard() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { permission, requestPermission } = useReminderPermission();

  if (!permission) return <Skeleton height={96} />;
  return (
    <Card>
      <View style={styles.status}>
        <IconDisc {...APPEARANCE_BY_PERMISSION[permission]} size={52} />
        <View style={styles.texts}>
          <AppText variant="heading">{t(`reminders.${permission}.title`)}</AppText>
          <AppText variant="small" tone="muted">
            {t(`reminders.${permission}.${DEVICE_TYPE}`)}
          </AppText>
        </View>
      </View>
      {permission === 'undetermined' && (
        <Button label={t('reminders.allow')} onPress={requestPermission} />
      )}
      {permission === 'denied' && notifier.openSettings && (
        <Button label={t('reminders.openSettings')} onPress={notifier.openSettings} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
