import { hasWaitingPlans } from '@plumjar/core';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorDot, IconButton } from '../../../components';
import { useFamilyQuery, useOpenMainScreen, useTheme } from '../../../hooks';

/** Opens Family today. A dot shows that a plan waits for approval there. */
export default function TodayButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openMainScreen = useOpenMainScreen();
  const needsAttention = useFamilyQuery(hasWaitingPlans);

  const handlePress = () => openMainScreen('Today');

  return (
    <View>
      <IconButton
        icon={House}
        tone="primary"
        label={t('routes.Today')}
        accessibilityHint={needsAttention ? t('today.approvalsTitle') : undefined}
        onPress={handlePress}
      />
      {needsAttention && (
        <View style={styles.dot}>
          <ColorDot color={colors.primary} size={12} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
