import { BackupError, listMembers, previewRestore, restoreBackup } from '@plumjar/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic, showToast } from '../../../components';
import { useOpenMainScreen } from '../../../hooks';
import { useServices, useStores } from '../../../services/AppContext';
import { getBackupErrorMessage } from '../services/backupErrorMessage';
import { BACKUP_MIME_TYPES, readBackupFile } from '../services/backupFile';
import { yieldToEventLoop } from '../services/yieldToEventLoop';
import { useBackupHistory } from './useBackupHistory';
import { useProgress } from './useProgress';

/**
 * @typedef {object} RestoreState
 * @property {'closed' | 'reading' | 'confirming' | 'restoring' | 'failed'} step
 * @property {import('@plumjar/core').Backup} [backup]
 * @property {import('@plumjar/core').RestorePreview} [preview]
 * @property {boolean} [includesDeleted]
 * @property {string} [errorMessage]
 */

const CLOSED_STATE = { step: 'closed' };

/**
 * The restore flow. Its owner renders `<RestoreSheet {...sheetProps} />`, and starts it with
 * `restoreFromFile()` or with `restoreFromSource(readBackup)`, where `readBackup` resolves to a Backup.
 */
export function useRestore() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { familyStore, lockStore, getActionContext } = useStores();
  const { rescheduleNudge } = useBackupHistory();
  const { progress, reportProgress, resetProgress } = useProgress();
  const openMainScreen = useOpenMainScreen();
  const [state, setState] = useState(CLOSED_STATE);

  const hasMembers = () => listMembers(familyStore.getState().snapshot).length > 0;

  function showFailure(error, fallbackCode) {
    const isExpected = error instanceof BackupError;
    if (!isExpected) console.warn('Restore failed', error);
    const failure = isExpected ? error : { code: fallbackCode };
    playHaptic('error');
    setState({ step: 'failed', errorMessage: getBackupErrorMessage(t, failure) });
  }

  async function restoreFromSource(readBackup) {
    resetProgress();
    setState({ step: 'reading' });
    try {
      const backup = await readBackup();
      const preview = await familyStore.runQuery((snapshot) => previewRestore(snapshot, backup), {
        isBulk: true,
      });
      // With every member deleted, a restore that left deletions alone would show nothing.
      setState({ step: 'confirming', backup, preview, includesDeleted: !hasMembers() });
    } catch (error) {
      showFailure(error, 'unreadable');
    }
  }

  async function restoreFromFile() {
    try {
      const file = await files.pickFile(BACKUP_MIME_TYPES);
      if (file) await restoreFromSource(() => readBackupFile(file, reportProgress));
    } catch (error) {
      showFailure(error, 'unreadable');
    }
  }

  function mergeBackup({ snapshot }) {
    const input = { records: state.backup.records, includesDeleted: state.includesDeleted };
    const nextSnapshot = restoreBackup(snapshot, input, getActionContext());
    return { snapshot: nextSnapshot, hasChanged: nextSnapshot !== snapshot };
  }

  async function handleConfirm() {
    if (!(await lockStore.requestUnlock())) return;
    const isFirstRun = !hasMembers();
    resetProgress();
    setState({ ...state, step: 'restoring' });
    await yieldToEventLoop();
    try {
      const { hasChanged } = await familyStore.transact(mergeBackup, {
        isBulk: true,
        onProgress: reportProgress,
      });
      setState(CLOSED_STATE);
      if (isFirstRun) openMainScreen('Week');
      playHaptic('success');
      showToast({
        tone: 'success',
        message: hasChanged ? t('backup.restore.done') : t('backup.restore.unchanged'),
      });
      await rescheduleNudge();
    } catch (error) {
      showFailure(error, 'notStored');
    }
  }

  const sheetProps = {
    state,
    progress,
    onIncludesDeletedChange: (includesDeleted) => setState({ ...state, includesDeleted }),
    onConfirm: handleConfirm,
    onClose: () => setState(CLOSED_STATE),
  };
  return { restoreFromFile, restoreFromSource, sheetProps };
}
