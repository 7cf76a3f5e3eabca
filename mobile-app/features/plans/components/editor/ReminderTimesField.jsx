import { LIMITS, suggestReminderTime } from '@plumjar/core';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, FieldFrame, IconButton, TimeField } from '../../../../components';
import { SPACING } from '../../../../constants';

/**
 * Edits a plan's reminder times.
 *
 * @param {object} props
 * @param {(string | null)[]} props.value A browser reports an incomplete time as null.
 * @param {string | null} props.planTime The default for the first reminder.
 */
export default function ReminderTimesField({ value: times, onChange, error, planTime }) {
  const { t } = useTranslation();

  const addTime = () => onChange([...times, suggestReminderTime(planTime, times)]);
  const removeTime = (removedIndex) => onChange(times.filter((_, index) => index !== removedIndex));
  const replaceTime = (replacedIndex, newTime) =>
    onChange(times.map((time, index) => (index === replacedIndex ? newTime : time)));

  return (
    <FieldFrame label={t('plans.fields.reminders')}>
      {times.map((time, index) => (
        <View key={index} style={styles.row}>
          <TimeField
            label={t('plans.reminders.label', { number: index + 1 })}
            isLabelHidden
            value={time}
            error={error && time === null ? t('validation.invalidTime') : undefined}
            onChange={(newTime) => replaceTime(index, newTime)}
            style={styles.time}
          />
          <IconButton
            icon={Trash}
            label={t('plans.reminders.remove', { number: index + 1 })}
            variant="plain"
            tone="muted"
            onPress={() => removeTime(index)}
          />
        </View>
      ))}
      {times.length < LIMITS.reminderCount ? (
        <Button
          variant="secondary"
          icon={BellPlus}
          label={t('plans.reminders.add')}
          onPress={addTime}
        />
      ) : (
        <AppText variant="detail" tone="muted">
          {t('plans.reminders.limit', { max: LIMITS.reminderCount })}
        </AppText>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  time: { flex: 1 },
});
