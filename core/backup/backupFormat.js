export const BACKUP_APP_NAME = 'plumjar';
export const BACKUP_VERSION = 1;

/** Above ten years of five members with eight plans a day, also after re-indenting. */
export const MAX_BACKUP_MEGABYTES = 400;

/** A file cannot be restored. The app shows the translation of `code`, filled with `params`. */
export class BackupError extends Error {
  constructor(code, params = {}) {
    super(`Backup rejected: ${code} ${JSON.stringify(params)}`);
    this.code = code;
    this.params = params;
  }
}
