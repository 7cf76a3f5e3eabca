import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, EmojiTile } from '../../../components';
import { SIZES, SPACING } from '../../../constants';

const DEFAULT_EMOJI = '📋';

/** A template's name and contents, with Apply and either Copy (built in) or Edit. */
export default function TemplateSummary({ template, startDate, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: templateId, name, emoji, items, builtIn } = template;

  return (
    <View style={[styles.summary, style]}>
      <View style={styles.header}>
        <EmojiTile emoji={emoji ?? DEFAULT_EMOJI} size={SIZES.field} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="detail" tone="muted" numberOfLines={2}>
            {items.map(({ title }) => title).join(' · ')}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {builtIn ? (
          <Button
            variant="neutral"
            label={t('templates.copy')}
            aria-label={t('templates.copyNamed', { name })}
            onPress={() => navigation.navigate('NewTemplate', { sourceId: templateId })}
            style={styles.button}
          />
        ) : (
          <Button
            variant="neutral"
            label={t('common.edit')}
            aria-label={t('templates.editNamed', { name })}
            onPress={() => navigation.navigate('EditTemplate', { templateId })}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          label={t('templates.apply.action')}
          aria-label={t('templates.applyNamed', { name })}
          onPress={() => navigation.navigate('ApplyTemplate', { templateId, startDate })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
