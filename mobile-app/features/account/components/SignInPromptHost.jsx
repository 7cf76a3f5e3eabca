import { useTranslation } from 'react-i18next';
import { AppText, Sheet } from '../../../components';
import { useIsSyncConfigured } from '../hooks/useIsSyncConfigured';
import { answerSignInPrompt, useSignInPromptStore } from '../services/signInPrompt';
import ProviderButtons from './ProviderButtons';
import SyncNotConfigured from './SyncNotConfigured';

const dismissPrompt = () => answerSignInPrompt(null);

/** Displays the sheet of useRequireSignIn(). Mount one, after the navigator. */
export default function SignInPromptHost() {
  const { t } = useTranslation();
  const isConfigured = useIsSyncConfigured();
  const prompt = useSignInPromptStore((state) => state.prompt);

  return (
    <Sheet isOpen={prompt !== null} title={t('account.signIn.required')} onClose={dismissPrompt}>
      <AppText tone="muted">{prompt?.message}</AppText>
      {isConfigured ? <ProviderButtons onChoose={answerSignInPrompt} /> : <SyncNotConfigured />}
    </Sheet>
  );
}
