import Cloud from 'lucide-react-native/icons/cloud';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconDisc,
  ListRow,
  Screen,
  SectionTitle,
  TitleBar,
} from '../../../components';
import { SIZES, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';
import SettingsGroup from '../components/SettingsGroup';

const TOPIC_ICONS = { tracking: EyeOff, device: Smartphone, sync: Cloud, deletion: Trash };
const CREDIT_URLS = {
  dateHolidays: 'https://github.com/commenthol/date-holidays',
  chineseDays: 'https://github.com/vsme/chinese-days',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen header={<TitleBar title={t('settings.privacy.title')} />}>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card key={topic}>
          <View style={styles.heading}>
            <IconDisc icon={icon} size={36} />
            <SectionTitle title={t(`settings.privacy.${topic}.title`)} style={styles.title} />
          </View>
          <AppText variant="small" tone="muted">
            {t(`settings.privacy.${topic}.text`)}
          </AppText>
        </Card>
      ))}
      <SettingsGroup title={t('settings.credits.title')}>
        <Card isList>
          {Object.entries(CREDIT_URLS).map(([source, url]) => (
            <ListRow
              key={source}
              role="link"
              title={t(`settings.credits.${source}.title`)}
              subtitle={t(`settings.credits.${source}.text`)}
              accessory={<ExternalLink size={SIZES.icon} color={colors.textMuted} />}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </Card>
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
