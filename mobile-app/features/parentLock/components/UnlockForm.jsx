import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic, showToast } from '../../../components';
import { reportSaveFailure } from '../../../hooks';
import { useServices, useStores } from '../../../services/AppContext';
import { useHasBiometrics } from '../hooks/useHasBiometrics';
import { useRetryDelay } from '../hooks/useRetryDelay';
import ForgotPin from './ForgotPin';
import PinPad from './PinPad';

export default function UnlockForm({ parentLock }) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { lockStore } = useStores();
  const hasBiometrics = useHasBiometrics();
  const retryDelaySeconds = useRetryDelay(parentLock);
  const [error, setError] = useState(null);
  const isThrottled = retryDelaySeconds > 0;

  function reportUnlock() {
    playHaptic('success');
    if (parentLock.resetAt) showToast({ tone: 'info', message: t('parentLock.resetCancelled') });
  }

  async function submitPin(pin) {
    const isCorrect = (await lockStore.submitPin(pin)) === 'correct';
    setError(isCorrect ? null : t('parentLock.wrongPin'));
    if (isCorrect) reportUnlock();
    else playHaptic('error');
  }

  // Only on request: an automatic scan would unlock for a child who sits beside a parent.
  async function unlockWithBiometrics() {
    const texts = { promptMessage: t('parentLock.unlock'), cancelLabel: t('common.cancel') };
    if (!(await biometrics.authenticate(texts))) return;
    await lockStore.unlock().then(reportUnlock, reportSaveFailure);
  }

  const biometricsKey = {
    icon: FingerprintPattern,
    label: t('parentLock.biometrics'),
    onPress: unlockWithBiometrics,
  };
  const throttleMessage = t('parentLock.throttled', { count: Math.ceil(retryDelaySeconds / 60) });

  return (
    <>
      <PinPad
        error={isThrottled ? throttleMessage : error}
        isDisabled={isThrottled}
        extraKey={parentLock.usesBiometrics && hasBiometrics ? biometricsKey : undefined}
        onSubmit={(pin) => submitPin(pin).catch(reportSaveFailure)}
      />
      <ForgotPin resetAt={parentLock.resetAt} />
    </>
  );
}
