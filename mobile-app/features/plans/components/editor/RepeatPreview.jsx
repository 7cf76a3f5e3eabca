import { LIMITS } from '@plumjar/core';
import Repeat from 'lucide-react-native/icons/repeat';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner } from '../../../../components';
import { SPACING } from '../../../../constants';
import { useTheme } from '../../../../hooks';
import { usePlanDateFormat } from '../../hooks/usePlanDateFormat';
import { useRepeatPreview } from '../../hooks/useRepeatPreview';

/** The number of plans that the rule generates and their last date, while the rule is valid. */
export default function RepeatPreview() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatPlanDate = usePlanDateFormat();
  const isStoredSeries = useFormState().defaultValues.repeat.kind !== 'none';
  const preview = useRepeatPreview();

  if (!preview) return null;

  const params = { count: preview.planCount, date: formatPlanDate(preview.lastDate) };

  return (
    <View aria-live="polite" style={styles.preview}>
      <View style={styles.line}>
        <Repeat size={16} color={colors.primary} />
        <AppText variant="small" tone="primary" style={styles.text}>
          {isStoredSeries ? t('plans.repeat.remaining', params) : t('plans.repeat.preview', params)}
        </AppText>
      </View>
      {preview.isCapped && (
        <Banner
          tone="warning"
          message={t('plans.repeat.capped', { max: LIMITS.occurrenceCount })}
        />
      )}
      {preview.isOutsideHolidayTable && (
        <Banner tone="warning" message={t('plans.repeat.outsideHolidayTable')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
