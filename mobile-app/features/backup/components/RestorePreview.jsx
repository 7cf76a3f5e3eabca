import Gift from 'lucide-react-native/icons/gift';
import LayoutList from 'lucide-react-native/icons/layout-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SwitchRow } from '../../../components';
import { RADII, SIZES, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';

const COLLECTION_ICONS = {
  plans: LayoutList,
  specialPlans: Target,
  gifts: Gift,
  ledgerEntries: ScrollText,
};

function ContentRow({ icon: Icon, text }) {
  const { tones } = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={SIZES.icon} color={tones.primary.foreground} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

/** What a backup holds, and the offer to bring back what was deleted since. */
export default function RestorePreview({
  preview,
  includesDeleted,
  isDisabled,
  onIncludesDeletedChange,
}) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { memberNames, contentCounts, deletedCounts } = preview;
  const separator = t('backup.listSeparator');
  const formatCount = ({ collection, count }) => t(`backup.counts.${collection}`, { count });

  return (
    <>
      <View style={[styles.contents, { backgroundColor: tones.muted.background }]}>
        <ContentRow
          icon={Users}
          text={memberNames.join(separator) || t('backup.restore.noMembers')}
        />
        {contentCounts.map((item) => (
          <ContentRow
            key={item.collection}
            icon={COLLECTION_ICONS[item.collection]}
            text={formatCount(item)}
          />
        ))}
      </View>
      {deletedCounts.length > 0 && (
        <SwitchRow
          title={t('backup.restore.includeDeleted')}
          subtitle={t('backup.restore.deletedSince', {
            items: deletedCounts.map(formatCount).join(separator),
          })}
          value={includesDeleted}
          isDisabled={isDisabled}
          onChange={onIncludesDeletedChange}
        />
      )}
      <AppText variant="detail" tone="muted" isCentered>
        {t('backup.restore.mergeHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  contents: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
