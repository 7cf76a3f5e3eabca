import FileX from 'lucide-react-native/icons/file-x';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import { useTranslation } from 'react-i18next';
import {
  AlertText,
  AppText,
  Button,
  ConfirmButtons,
  ProgressBar,
  PromptSummary,
  Sheet,
} from '../../../components';
import { useBusyHandler, useDateFormat } from '../../../hooks';
import RestorePreview from './RestorePreview';

/** Every step of useRestore, in one sheet that stays open between them. */
export default function RestoreSheet({
  state,
  progress,
  onIncludesDeletedChange,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const [handleConfirm, isConfirming] = useBusyHandler(onConfirm);
  const { step, backup, preview, includesDeleted, errorMessage } = state;
  const isInProgress = step === 'reading' || step === 'restoring';
  const title = step === 'closed' ? '' : t(`backup.restore.titles.${step}`);

  return (
    <Sheet
      isOpen={step !== 'closed'}
      title={title}
      hasHeader={false}
      isLocked={isInProgress}
      onClose={onClose}
    >
      <PromptSummary
        icon={errorMessage ? FileX : HardDriveUpload}
        tone={errorMessage ? 'danger' : 'primary'}
        title={title}
        message={backup && t('backup.restore.savedAt', { date: formatDateTime(backup.exportedAt) })}
      />
      {preview && (
        <RestorePreview
          preview={preview}
          includesDeleted={includesDeleted}
          isDisabled={isConfirming}
          onIncludesDeletedChange={onIncludesDeletedChange}
        />
      )}
      {isInProgress && <ProgressBar label={title} progress={progress} />}
      {preview && (
        <ConfirmButtons isBusy={isConfirming} onConfirm={handleConfirm} onCancel={onClose} />
      )}
      {step === 'failed' && (
        <>
          <AlertText message={errorMessage} variant="body" tone="default" isCentered />
          <AppText variant="detail" tone="muted" isCentered>
            {t('backup.restore.nothingChanged')}
          </AppText>
          <Button variant="neutral" size="large" label={t('common.close')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
