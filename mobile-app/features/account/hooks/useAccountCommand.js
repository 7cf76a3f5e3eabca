import { useBusyHandler } from '../../../hooks';
import { reportAccountError } from '../services/accountErrors';

/** Like useBusyHandler, and shows a rejection of `command` as a toast. */
export const useAccountCommand = (command) =>
  useBusyHandler(() => command().catch(reportAccountError));
