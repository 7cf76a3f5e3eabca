import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconDisc } from '../../../components';
import { SIZES, SPACING } from '../../../constants';

const STRATEGY_ICONS = { merge: Merge, replace: CloudDownload };

/** @param {{ value: 'merge' | 'replace', onChange: Function }} props */
export default function StrategyPicker({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('account.choice.title')} style={styles.options}>
      {Object.entries(STRATEGY_ICONS).map(([strategy, icon]) => (
        <Card
          key={strategy}
          role="radio"
          aria-checked={strategy === value}
          isHighlighted={strategy === value}
          haptic="selection"
          onPress={() => onChange(strategy)}
          style={styles.option}
        >
          <IconDisc
            icon={icon}
            size={SIZES.touchTarget}
            tone={strategy === value ? 'onPrimary' : 'muted'}
          />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`account.choice.${strategy}.title`)}</AppText>
            <AppText variant="detail" tone="muted">
              {t(`account.choice.${strategy}.text`)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
