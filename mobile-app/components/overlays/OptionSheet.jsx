import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import Button from '../controls/Button';
import PromptSummary from './PromptSummary';
import Sheet from './Sheet';

/** The sheet of chooseOption(): one button for each option, and Cancel. */
export default function OptionSheet({
  isOpen,
  onClose,
  onChoose,
  title,
  message,
  icon,
  options = [],
}) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} hasHeader={false}>
      <PromptSummary icon={icon} title={title} message={message} />
      <View style={styles.buttons}>
        {options.map((option) => (
          <Button
            key={String(option.value)}
            variant={option.isDestructive ? 'danger' : 'secondary'}
            size="large"
            label={option.label}
            icon={option.icon}
            onPress={() => onChoose(option.value)}
          />
        ))}
        <Button variant="text" size="large" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
