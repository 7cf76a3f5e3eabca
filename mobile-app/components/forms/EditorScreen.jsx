import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import { useBusyHandler } from '../../hooks/useBusyHandler';
import KeyboardSafeView from '../layout/KeyboardSafeView';
import Screen from '../layout/Screen';
import TitleBar from '../layout/TitleBar';

/**
 * A full-screen form with a close button and a pinned Save button.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {() => Promise<void>} props.onSave Save is busy until the promise settles.
 * @param {string} [props.saveLabel]
 * @param {React.Ref} [props.scrollRef]
 */
export default function EditorScreen({ title, onSave, saveLabel, scrollRef, children }) {
  const { t } = useTranslation();
  const [handleSave, isSaving] = useBusyHandler(onSave);

  return (
    <KeyboardSafeView>
      <Screen
        scrollRef={scrollRef}
        header={<TitleBar title={title} leading="close" />}
        footer={
          <Button
            size="large"
            label={saveLabel ?? t('common.save')}
            isBusy={isSaving}
            // A disabled button cannot regain focus from a prompt. handleSave ignores repeat presses.
            disabled={false}
            onPress={handleSave}
          />
        }
      >
        {children}
      </Screen>
    </KeyboardSafeView>
  );
}
