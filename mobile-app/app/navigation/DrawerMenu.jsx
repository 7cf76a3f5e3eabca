import { useDrawerStatus } from '@react-navigation/drawer';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Logo } from '../../components';
import { SPACING } from '../../constants';
import { SyncAlertBanner } from '../../features/account';
import { useLayout, useTheme, useUpdateSettings } from '../../hooks';
import DrawerLink from './DrawerLink';
import { DRAWER_ROUTES, TAB_ROUTES } from './routes';

export default function DrawerMenu({ state, navigation }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { insets } = useLayout();
  const updateSettings = useUpdateSettings();
  const isClosed = useDrawerStatus() === 'closed';
  const currentName = state.routes[state.index].name;

  function openScreen(name, params) {
    navigation.navigate(name, params);
    navigation.closeDrawer();
  }

  const handleWeekPress = () => openScreen('Tabs', { screen: 'Week' });

  const handleAppearancePress = () => updateSettings({ appearance: isDark ? 'light' : 'dark' });

  const [familyLinks, manageLinks] = ['family', 'manage'].map((group) =>
    Object.entries(DRAWER_ROUTES)
      .filter(([, route]) => route.group === group)
      .map(([name, { icon }]) => (
        <DrawerLink
          key={name}
          icon={icon}
          label={t(`routes.${name}`)}
          isCurrent={name === currentName}
          onPress={() => openScreen(name)}
        />
      )),
  );

  return (
    <View
      role="navigation"
      aria-label={t('common.menu')}
      aria-hidden={isClosed}
      inert={isClosed}
      style={styles.menu}
    >
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + SPACING.lg,
            paddingBottom: insets.bottom + SPACING.md,
            paddingLeft: insets.left + SPACING.md,
          },
        ]}
      >
        <View style={styles.brand}>
          <Logo />
          <AppText variant="title">{t('common.appName')}</AppText>
        </View>
        <SyncAlertBanner onPress={() => openScreen('Account')} style={styles.alert} />
        <DrawerLink
          icon={TAB_ROUTES.Week.icon}
          label={t('shell.weekBoard')}
          isCurrent={currentName === 'Tabs'}
          onPress={handleWeekPress}
        />
        {familyLinks}
        <AppText variant="label" tone="muted" style={styles.groupTitle}>
          {t('shell.forParents')}
        </AppText>
        {manageLinks}
        <View style={[styles.footer, { borderColor: colors.border }]}>
          <DrawerLink
            icon={isDark ? Sun : Moon}
            label={isDark ? t('shell.lightMode') : t('shell.darkMode')}
            onPress={handleAppearancePress}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xxs, paddingRight: SPACING.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  alert: { marginBottom: SPACING.sm },
  groupTitle: { paddingHorizontal: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { marginTop: 'auto', paddingTop: SPACING.sm, borderTopWidth: 1 },
});
