import { LIMITS, splitTypedSign } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { NumberField, SegmentedControl } from '../../../components';

/**
 * Signed text such as "-5". The sign has its own control, because a number pad has no minus key.
 * Other props go to NumberField.
 */
export default function SignedPointsField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { sign, magnitude } = splitTypedSign(value);

  function handleTextChange(text) {
    const typed = splitTypedSign(text, sign);
    onChange(typed.sign + typed.magnitude);
  }

  return (
    <>
      <SegmentedControl
        label={t('ledger.direction')}
        options={[
          { value: '+', label: t('ledger.addPoints') },
          { value: '-', label: t('ledger.removePoints') },
        ]}
        value={sign}
        onChange={(nextSign) => onChange(nextSign + magnitude)}
      />
      <NumberField
        value={magnitude}
        onChange={handleTextChange}
        min={1}
        max={LIMITS.points}
        {...fieldProps}
      />
    </>
  );
}
