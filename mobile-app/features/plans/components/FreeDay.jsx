import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, IconDisc, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout } from '../../../hooks';

export default function FreeDay({ onAdd }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();

  return (
    <Touchable onPress={onAdd} style={[styles.button, isTablet ? styles.centered : styles.inline]}>
      <IconDisc icon={Plus} size={isTablet ? 44 : 32} />
      <AppText variant="small" tone="muted" style={styles.text}>
        {t('plans.freeDay')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.sm, borderRadius: RADII.control },
  inline: { flexDirection: 'row' },
  centered: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xl },
  text: { flexShrink: 1 },
});
