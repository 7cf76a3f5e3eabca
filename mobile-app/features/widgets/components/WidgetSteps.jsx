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
            <Badge tone="primary" label={String(index + 1)} />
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
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
});
