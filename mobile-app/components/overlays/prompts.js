// Promise-based questions. PromptHost displays them.

import { create } from 'zustand';

export const usePromptStore = create(() => ({ prompt: null }));

/** Closes the open prompt and resolves it with `answer`. Null means that it was cancelled. */
export function answerPrompt(answer) {
  const { prompt } = usePromptStore.getState();
  usePromptStore.setState({ prompt: null });
  prompt?.resolve(answer);
}

export const dismissPrompt = () => answerPrompt(null);

function openPrompt(type, sheetProps) {
  dismissPrompt();
  return new Promise((resolve) => {
    usePromptStore.setState({ prompt: { type, sheetProps, resolve } });
  });
}

/**
 * Asks the user to confirm.
 *
 * @param {object} sheetProps ConfirmSheet's `title`, `message`, `icon`, `emoji`, `confirmLabel`,
 *   `cancelLabel` and `isDestructive`.
 * @returns {Promise<boolean>}
 */
export async function confirm(sheetProps) {
  return (await openPrompt('confirm', sheetProps)) === true;
}

/**
 * Asks the user to choose one option.
 *
 * @param {object} sheetProps
 * @param {string} sheetProps.title
 * @param {string} [sheetProps.message]
 * @param {React.ElementType} [sheetProps.icon]
 * @param {{ value: *, label: string, icon?: *, isDestructive?: boolean }[]} sheetProps.options
 * @returns {Promise<*>} The chosen value, or null if the user cancelled.
 */
export function chooseOption(sheetProps) {
  return openPrompt('option', sheetProps);
}
