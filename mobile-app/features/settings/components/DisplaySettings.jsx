import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { useActiveScheme } from '../hooks/useActiveScheme';
import SettingSegments from './SettingSegments';
import SettingsGroup from './SettingsGroup';

const APPEARANCES = ['system', 'light', 'dark'];
const FONT_SCALES = { small: 0.9, medium: 1, large: 1.15, extraLarge: 1.3 };

export default function DisplaySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scheme = useActiveScheme();

  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));
  const fontScaleOptions = Object.entries(FONT_SCALES).map(([size, value]) => ({
    value,
    label: t(`settings.fontSizes.${size}`),
  }));

  return (
    <SettingsGroup title={t('settings.groups.display')}>
      <Card>
        <SettingSegments
          name="appearance"
          label={t('settings.appearance')}
          options={appearanceOptions}
        />
        <SettingSegments
          name="fontScale"
          label={t('settings.fontSize')}
          options={fontScaleOptions}
        />
      </Card>
      <Card isList>
        <ListRow
          icon={Palette}
          title={t('settings.colors')}
          summary={t(`schemes.${scheme.id}`)}
          onPress={() => navigation.navigate('Colors')}
        />
        <ListRow
          icon={PanelBottom}
          title={t('settings.tabOrder')}
          onPress={() => navigation.navigate('TabOrder')}
        />
      </Card>
    </SettingsGroup>
  );
}
