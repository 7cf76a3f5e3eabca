import { listBuiltInTemplates, listOwnTemplates, reorderTemplates } from '@plumjar/core';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import {
  AppText,
  Button,
  Card,
  ReorderList,
  Screen,
  SectionTitle,
  TitleBar,
} from '../../../components';
import { SPACING } from '../../../constants';
import { useDispatchAction, useFamilyQuery } from '../../../hooks';
import TemplateSummary from '../components/TemplateSummary';

export default function TemplatesScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const scrollRef = useAnimatedRef();
  const dispatchAction = useDispatchAction();
  const ownTemplates = useFamilyQuery(listOwnTemplates);
  const startDate = route.params?.startDate;

  const handleReorder = (templates) =>
    dispatchAction(reorderTemplates, { templateIds: templates.map(({ id }) => id) });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<TitleBar leading="menu" isLarge title={t('routes.Templates')} />}
    >
      {ownTemplates.length === 0 ? (
        <AppText variant="small" tone="muted">
          {t('templates.introduction')}
        </AppText>
      ) : (
        <>
          <SectionTitle title={t('templates.own')} />
          <ReorderList
            items={ownTemplates}
            scrollRef={scrollRef}
            getLabel={({ name }) => name}
            onReorder={handleReorder}
            renderItem={(template) => (
              <TemplateSummary
                template={template}
                startDate={startDate}
                style={styles.ownTemplate}
              />
            )}
          />
        </>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('templates.editor.newTitle')}
        onPress={() => navigation.navigate('NewTemplate')}
      />
      <SectionTitle title={t('templates.builtIn')} style={styles.builtInTitle} />
      {listBuiltInTemplates(i18n.language).map((template) => (
        <Card key={template.id}>
          <TemplateSummary template={template} startDate={startDate} />
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ownTemplate: { paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  builtInTitle: { marginTop: SPACING.sm },
});
