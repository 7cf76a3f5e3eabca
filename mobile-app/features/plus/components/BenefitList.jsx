import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gift from 'lucide-react-native/icons/gift';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { SIZES, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';
import { TIER_LIMITS } from '../services/tierLimits';

const BENEFIT_ICONS = {
  members: Users,
  gifts: Gift,
  weeks: CalendarRange,
  charts: ChartLine,
  themes: Palette,
  imageAvatars: Camera,
  widgets: LayoutGrid,
};

/** @param {{ highlightedFeature?: string }} props */
export default function BenefitList({ highlightedFeature }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card role="list">
      {Object.entries(BENEFIT_ICONS).map(([feature, Icon]) => (
        <View key={feature} role="listitem" style={styles.benefit}>
          <Icon size={SIZES.icon} color={colors.primary} />
          <AppText
            variant={feature === highlightedFeature ? 'bodyStrong' : 'body'}
            style={styles.text}
          >
            {t(`plus.benefits.${feature}`, TIER_LIMITS)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
