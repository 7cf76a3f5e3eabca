import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components';

/** Switches between `units`, some of PERIOD_UNITS. Other props go to SegmentedControl. */
export default function PeriodUnitControl({ units, ...controlProps }) {
  const { t } = useTranslation();
  const options = units.map((unit) => ({ value: unit, label: t(`calendar.units.${unit}.name`) }));

  return <SegmentedControl label={t('calendar.period')} options={options} {...controlProps} />;
}
