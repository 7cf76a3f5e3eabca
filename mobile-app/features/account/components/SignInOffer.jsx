import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, EmptyState, ListRow } from '../../../components';
import { useBusyHandler } from '../../../hooks';
import { useSignIn } from '../hooks/useSignIn';
import { useSyncState } from '../hooks/useSyncState';
import ProviderButtons from './ProviderButtons';
import StaySignedOutButton from './StaySignedOutButton';

const BENEFIT_ICONS = { sharing: Users, offline: WifiOff, privacy: ShieldCheck };

export default function SignInOffer() {
  const { t } = useTranslation();
  const { isSessionExpired } = useSyncState();
  const [handleSignIn, isSigningIn] = useBusyHandler(useSignIn());

  return (
    <>
      {isSessionExpired ? (
        <Banner tone="warning" icon={CloudAlert} message={t('account.signIn.expired')} />
      ) : (
        <EmptyState
          icon={MonitorSmartphone}
          title={t('account.signIn.headline')}
          message={t('account.signIn.message')}
          style={styles.introduction}
        />
      )}
      {isSigningIn ? (
        <Button variant="neutral" size="large" label={t('account.signIn.pending')} isBusy />
      ) : (
        <ProviderButtons onChoose={handleSignIn} />
      )}
      {isSessionExpired && <StaySignedOutButton />}
      <Card isList>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.benefits.${name}.title`)}
            subtitle={t(`account.benefits.${name}.text`)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 0 },
});
