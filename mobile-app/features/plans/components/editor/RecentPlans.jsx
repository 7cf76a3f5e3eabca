import { listRecentPlans, toPlanContentDraft } from '@plumjar/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../../components';
import { SPACING } from '../../../../constants';
import { useActiveMember, useFamilyQuery, useTheme, useToday } from '../../../../hooks';

/** Chips that fill the form from a recent plan. They are shown while the title is empty. */
export default function RecentPlans() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { control, setValue } = useFormContext();
  const title = useWatch({ control, name: 'title' });
  const plans = useFamilyQuery(listRecentPlans, {
    memberId: useActiveMember().id,
    today: useToday(),
  });

  function fillForm(plan) {
    for (const [name, value] of Object.entries(toPlanContentDraft(plan))) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  if (title !== '' || !plans?.length) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {plans.map((plan) => (
        <Chip
          key={plan.id}
          aria-label={t('plans.editor.useRecent', { title: plan.title })}
          label={plan.title}
          emoji={plan.emoji}
          icon={plan.emoji ? undefined : RotateCcw}
          onPress={() => fillForm(plan)}
          style={[styles.chip, { backgroundColor: colors.card, borderColor: colors.track }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
  chip: { maxWidth: 200, borderWidth: 1 },
});
