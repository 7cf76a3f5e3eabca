import { LIMITS } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { FieldFrame, NumberField, SegmentedControl } from '../../../components';

const DEFAULT_STOCK_TEXT = '1';

/** `value` is null for unlimited stock, or the number left. Other props go to NumberField. */
export default function StockField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const isLimited = value !== null;

  return (
    <>
      <FieldFrame label={t('gifts.stock')}>
        <SegmentedControl
          label={t('gifts.stock')}
          options={[
            { value: false, label: t('gifts.unlimited') },
            { value: true, label: t('gifts.limited') },
          ]}
          value={isLimited}
          onChange={(hasLimit) => onChange(hasLimit ? (value ?? DEFAULT_STOCK_TEXT) : null)}
        />
      </FieldFrame>
      {isLimited && (
        <NumberField
          label={t('gifts.numberLeft')}
          placeholder={t('gifts.unlimited')}
          value={value}
          onChange={onChange}
          max={LIMITS.stock}
          {...fieldProps}
        />
      )}
    </>
  );
}
