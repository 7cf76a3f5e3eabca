import { useTranslation } from 'react-i18next';
import { AppText, ListRow, ReorderList, Screen, TitleBar } from '../../../components';
import { useSetting, useUpdateSettings } from '../../../hooks';

const getTabKey = (routeName) => routeName;

export default function TabOrderScreen() {
  const { t } = useTranslation();
  const tabOrder = useSetting('tabOrder');
  const updateSettings = useUpdateSettings();

  const getTabLabel = (routeName) => t(`routes.${routeName}`);

  return (
    <Screen header={<TitleBar title={t('settings.tabOrder')} />}>
      <AppText variant="small" tone="muted">
        {t('settings.tabOrderHint')}
      </AppText>
      <ReorderList
        items={tabOrder}
        getKey={getTabKey}
        getLabel={getTabLabel}
        renderItem={(routeName) => <ListRow title={getTabLabel(routeName)} />}
        onReorder={(routeNames) => updateSettings({ tabOrder: routeNames })}
      />
    </Screen>
  );
}
