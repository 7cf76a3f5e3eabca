import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, SectionTitle } from '../../../components';
import { SPACING } from '../../../constants';

const STEP_KEYS = ['hold', 'find', 'add'];

/** @param {{ platform: 'ios' | 'android' }} props */
export default function WidgetSteps({ platform }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t(`widgets.${platform}.title`)} />
      <Card>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} style={styles.step}>
            <View style={styles.number}>
              <Badge tone="primary" label={String(index + 1)} />
            </View>
            <AppText variant="small" style={styles.text}>
              {t(`widgets.${platform}.${stepKey}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  number: { minWidth: 28, alignItems: 'flex-start' },
  text: { flex: 1 },
});
