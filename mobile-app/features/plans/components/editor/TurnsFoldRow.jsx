import { TURN_UNITS } from '@plumjar/core';
import Users from 'lucide-react-native/icons/users';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, FoldRow } from '../../../../components';
import TurnPreview from './TurnPreview';

export default function TurnsFoldRow() {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const turnUnit = useWatch({ control, name: 'turnUnit' });

  const getUnitLabel = (unit) => t(`plans.turns.units.${unit ?? 'none'}`);

  return (
    <FoldRow icon={Users} title={t('plans.turns.title')} summary={getUnitLabel(turnUnit)}>
      <Field
        control={control}
        name="turnUnit"
        component={ChipGroup}
        label={t('plans.turns.title')}
        isLabelHidden
        hint={turnUnit ? undefined : t('plans.turns.copiesHint')}
        options={[null, ...TURN_UNITS].map((value) => ({ value, label: getUnitLabel(value) }))}
      />
      {turnUnit && <TurnPreview />}
    </FoldRow>
  );
}
