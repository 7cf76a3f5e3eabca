import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import IconButton from '../controls/IconButton';
import AppText from '../text/AppText';

/** The title and close button of a Sheet. */
export default function SheetHeader({ title, subtitle, isLocked, onClose }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="tinted"
        isDisabled={isLocked}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, justifyContent: 'center' },
});
