import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import Button from '../controls/Button';
import { useBusyHandler } from '../../hooks/useBusyHandler';
import Screen from '../layout/Screen';
import TitleBar from '../layout/TitleBar';

/**
 * A full-screen form with a close button and a pinned Save button.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {() => Promise<void>} props.onSave Save is busy until the promise settles.
 * @param {string} [props.saveLabel]
 * @param {() => void} [props.onClose] Replaces going back.
 * @param {React.ReactNode} [props.trailing] The action at the end of the title bar.
 * @param {React.Ref} [props.scrollRef]
 */
export default function EditorScreen({
  title,
  onSave,
  saveLabel,
  onClose,
  trailing,
  scrollRef,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [handleSave, isSaving] = useBusyHandler(onSave);

  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window does not resize for the keyboard, so it needs padding too.
      behavior="padding"
      // The keyboard covers the bottom inset that the footer reserves.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <Screen
        scrollRef={scrollRef}
        header={
          <TitleBar title={title} leading="close" onLeadingPress={onClose} trailing={trailing} />
        }
        footer={
          <Button
            size="large"
            label={saveLabel ?? t('common.save')}
            isBusy={isSaving}
            onPress={handleSave}
          />
        }
      >
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
