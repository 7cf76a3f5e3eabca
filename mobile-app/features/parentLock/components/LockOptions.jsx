import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SwitchRow, confirm } from '../../../components';
import { useUpdateSettings } from '../../../hooks';
import { useServices } from '../../../services/AppContext';
import { useHasBiometrics } from '../hooks/useHasBiometrics';

/** The settings of an existing lock. */
export default function LockOptions({ usesBiometrics, onChangePin }) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const updateSettings = useUpdateSettings();
  const hasBiometrics = useHasBiometrics();

  async function handleBiometricsChange(isEnabled) {
    const texts = { promptMessage: t('parentLock.biometrics'), cancelLabel: t('common.cancel') };
    if (isEnabled && !(await biometrics.authenticate(texts))) return;
    await updateSettings(({ parentLock }) => ({
      parentLock: { ...parentLock, usesBiometrics: isEnabled },
    }));
  }

  async function handleRemove() {
    const isConfirmed = await confirm({
      icon: LockOpen,
      title: t('parentLock.removeTitle'),
      message: t('parentLock.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await updateSettings({ parentLock: null });
  }

  return (
    <Card isList>
      <ListRow icon={KeyRound} title={t('parentLock.changePin')} onPress={onChangePin} />
      {hasBiometrics && (
        <SwitchRow
          icon={FingerprintPattern}
          title={t('parentLock.biometrics')}
          subtitle={t('parentLock.biometricsHint')}
          value={usesBiometrics}
          onChange={handleBiometricsChange}
        />
      )}
      <ListRow
        icon={LockOpen}
        tone="danger"
        title={t('parentLock.removePin')}
        accessory={null}
        onPress={handleRemove}
      />
    </Card>
  );
}
