import { CUSTOM_THEME_ID, FREE_TIER } from '@plumjar/core';
import Lock from 'lucide-react-native/icons/lock';
import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Screen, TitleBar } from '../../../components';
import { COLOR_SCHEMES } from '../../../constants';
import { useFeatureGate, useIsPlus, useUpdateSettings } from '../../../hooks';
import SchemeGrid from '../components/SchemeGrid';
import SettingsGroup from '../components/SettingsGroup';
import { useActiveScheme } from '../hooks/useActiveScheme';

const FREE_SCHEMES = COLOR_SCHEMES.filter(({ id }) => FREE_TIER.themeIds.includes(id));
const PLUS_SCHEMES = COLOR_SCHEMES.filter((scheme) => !FREE_SCHEMES.includes(scheme));

export default function ColorsScreen({ navigation }) {
  const { t } = useTranslation();
  const isPlus = useIsPlus();
  const scheme = useActiveScheme();
  const requestFeature = useFeatureGate();
  const updateSettings = useUpdateSettings();
  const isCustom = scheme.id === CUSTOM_THEME_ID;

  function handleSchemeChange(theme) {
    if (requestFeature('themes', theme)) updateSettings({ theme });
  }

  function handleCustomColorPress() {
    if (requestFeature('themes', CUSTOM_THEME_ID)) navigation.navigate('CustomColor');
  }

  return (
    <Screen header={<TitleBar title={t('settings.colors')} />}>
      <SchemeGrid
        label={t('settings.freeSchemes')}
        schemes={FREE_SCHEMES}
        value={scheme.id}
        onChange={handleSchemeChange}
      />
      <SettingsGroup
        title={t('settings.plusSchemes')}
        trailing={!isPlus && <Badge icon={Lock} label={t('plus.badge')} />}
      >
        <Card isList isHighlighted={isCustom}>
          <ListRow
            icon={Pipette}
            title={t('settings.customColor.title')}
            summary={isCustom ? scheme.color : undefined}
            onPress={handleCustomColorPress}
          />
        </Card>
        <SchemeGrid
          label={t('settings.plusSchemes')}
          schemes={PLUS_SCHEMES}
          value={scheme.id}
          isLocked={!isPlus}
          onChange={handleSchemeChange}
        />
      </SettingsGroup>
    </Screen>
  );
}
