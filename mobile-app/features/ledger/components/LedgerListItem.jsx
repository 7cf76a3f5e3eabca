import { addDays, toLocalDate } from '@plumjar/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useDateFormat, useTheme, useToday } from '../../../hooks';
import LedgerEntryRow from './LedgerEntryRow';

export const getEntryDate = (entry) => toLocalDate(new Date(entry.at));

function DateHeading({ date }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const relativeNames = { [today]: t('common.today'), [addDays(today, -1)]: t('common.yesterday') };

  return (
    <AppText role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
      {relativeNames[date] ?? formatDate(date)}
    </AppText>
  );
}

/** One row of the virtualised list. The rows of a day join up to look like one card. */
function LedgerListItem({ entry, balance, isFirstOfDay, isLastOfDay }) {
  const { colors } = useTheme();

  return (
    <View>
      {isFirstOfDay && <DateHeading date={getEntryDate(entry)} />}
      <View
        style={[
          styles.row,
          isFirstOfDay && styles.firstRow,
          isLastOfDay && styles.lastRow,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <LedgerEntryRow entry={entry} balance={balance} isDateHidden />
      </View>
    </View>
  );
}

export default memo(LedgerListItem);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: 6 },
  row: { paddingHorizontal: SPACING.lg, borderWidth: 1, borderTopWidth: 0 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
