// A promise-based choice of provider. SignInPromptHost displays it.
import { create } from 'zustand';

export const useSignInPromptStore = create(() => ({ prompt: null }));

export function answerSignInPrompt(provider) {
  const { prompt } = useSignInPromptStore.getState();
  useSignInPromptStore.setState({ prompt: null });
  prompt?.resolve(provider);
}

/** @returns {Promise<import('../../../services/identity').Provider | null>} Null if dismissed. */
export function chooseProvider(message) {
  answerSignInPrompt(null);
  return new Promise((resolve) => useSignInPromptStore.setState({ prompt: { message, resolve } }));
}
