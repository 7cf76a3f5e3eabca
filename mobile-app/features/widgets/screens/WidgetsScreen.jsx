import { getWidgetDay, isFeatureAvailable } from '@plumjar/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Banner, Screen, Skeleton, TitleBar } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useFamilyQuery, useIsPlus, useSetting, useTheme, useToday } from '../../../hooks';
import BalancePreview from '../components/BalancePreview';
import PlansPreview from '../components/PlansPreview';
import WidgetSteps from '../components/WidgetSteps';
import { formatWidgetTexts } from '../services/widgetTexts';

// A browser has no widgets, so it explains both phones.
const EXPLAINED_PLATFORMS = Platform.OS === 'web' ? ['ios', 'android'] : [Platform.OS];

export default function WidgetsScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isAvailable = isFeatureAvailable(useIsPlus(), 'widgets');
  const activeMemberId = useSetting('activeMemberId');
  const day = useFamilyQuery(getWidgetDay, { activeMemberId, date: useToday() });
  const texts = day && formatWidgetTexts(day, t);

  const handlePlusPress = () => navigation.navigate('Plus', { feature: 'widgets' });

  return (
    <Screen header={<TitleBar title={t('widgets.title')} />}>
      {!isAvailable && (
        <Banner icon={Sparkles} message={t('widgets.states.notPlus')} onAction={handlePlusPress} />
      )}
      {texts ? (
        <View style={[styles.previews, { backgroundColor: colors.primaryTint }]}>
          <PlansPreview {...texts.plans} />
          <BalancePreview {...texts.balance} />
        </View>
      ) : (
        <Skeleton height={360} radius={RADII.sheet} />
      )}
      <AppText variant="small" tone="muted" isCentered>
        {t('widgets.description')}
      </AppText>
      {EXPLAINED_PLATFORMS.map((platform) => (
        <WidgetSteps key={platform} platform={platform} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  previews: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
  },
});
