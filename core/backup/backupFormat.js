export const BACKUP_APP_NAME = 'plumjar';
export const BACKUP_VERSION = 1;

/** Above ten years of five members with eight plans a day, and below Hermes's string limit. */
export const MAX_BACKUP_MEGABYTES = 250;

/** A file cannot be restored. The app shows the translation of `code`, filled with `params`. */
export class BackupError extends Error {
  constructor(code, params = {}) {
    super(`Backup rejected: ${code} ${JSON.stringify(params)}`);
    this.code = code;
    this.params = params;
  }
}
