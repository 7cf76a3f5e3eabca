import { LIMITS } from '@plumjar/core';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FoldRow, NumberField, SwitchRow } from '../../../../components';
import { useRepeatFormat } from '../../hooks/useRepeatFormat';
import { useSchedule } from '../../hooks/useSchedule';

/** The interval of a daily or weekly rule, and the switch that limits a daily one to school days. */
export default function FrequencyFoldRow() {
  const { t } = useTranslation();
  const { formatFrequency } = useRepeatFormat();
  const { control } = useFormContext();
  const { errors } = useFormState({ control });
  const { kind, setKind } = useSchedule();
  const [interval, region] = useWatch({ control, name: ['repeat.interval', 'repeat.region'] });

  return (
    <FoldRow
      icon={CalendarSync}
      title={t('plans.fields.frequency')}
      summary={formatFrequency({ kind, interval })}
      hasError={Boolean(errors.repeat?.interval)}
    >
      {kind !== 'weekdays' && (
        <SwitchRow
          title={t('plans.repeat.schoolDaysOnly')}
          subtitle={region ? t('plans.repeat.schoolDaysHint') : t('plans.repeat.noRegionHint')}
          value={kind === 'schoolDays'}
          onChange={(isEnabled) => setKind(isEnabled ? 'schoolDays' : 'daily')}
        />
      )}
      {kind !== 'schoolDays' && (
        <Field
          control={control}
          name="repeat.interval"
          deps={['repeat.endDate']}
          component={NumberField}
          label={t(`plans.repeat.intervals.${kind}`)}
          min={1}
          max={LIMITS.repeatInterval}
        />
      )}
    </FoldRow>
  );
}
