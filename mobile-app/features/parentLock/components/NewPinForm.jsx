import { PIN_LENGTH } from '@plumjar/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertText, playHaptic } from '../../../components';
import { reportSaveFailure } from '../../../hooks';
import { useStores } from '../../../services/AppContext';
import PinPad from './PinPad';

/** Asks for a PIN twice, and saves it if both entries match. */
export default function NewPinForm({ onSaved }) {
  const { t } = useTranslation();
  const { lockStore } = useStores();
  const [firstPin, setFirstPin] = useState(null);
  const [error, setError] = useState(null);

  async function handleSubmit(pin) {
    if (firstPin === null) {
      setFirstPin(pin);
      setError(null);
    } else if (pin === firstPin) {
      await lockStore.setPin(pin).then(onSaved, reportSaveFailure);
    } else {
      playHaptic('error');
      setFirstPin(null);
      setError(t('parentLock.mismatch'));
    }
  }

  const instruction = firstPin
    ? t('parentLock.repeatPin')
    : t('parentLock.choosePin', { length: PIN_LENGTH });

  return (
    <>
      <AlertText message={instruction} variant="body" tone="muted" isCentered />
      <PinPad error={error} onSubmit={handleSubmit} />
    </>
  );
}
