/** @param {import('@plumjar/core').RecordFault} fault */
function describeFault(t, fault) {
  if (!fault.field) return t('backup.faults.record');
  return t([`backup.faults.${fault.code}`, 'backup.faults.fallback'], fault);
}

/** @param {{ code: string, params?: object }} error Shaped like a BackupError. */
export function getBackupErrorMessage(t, { code, params }) {
  const reason = params?.fault && describeFault(t, params.fault);
  return t(`backup.errors.${code}`, { ...params, reason });
}
