import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants';
import { useLayout } from '../../../hooks';
import FamilySummary from './FamilySummary';

export default function FamilyComparison({ local, cloud }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const summaryStyle = !isCompact && styles.column;

  return (
    <View style={[styles.summaries, !isCompact && styles.row]}>
      <FamilySummary title={t('account.choice.local')} family={local} style={summaryStyle} />
      <FamilySummary title={t('account.choice.cloud')} family={cloud} style={summaryStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  summaries: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
