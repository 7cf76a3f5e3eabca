import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Sheet } from '../../../components';
import { useSetting } from '../../../hooks';
import { useStores } from '../../../services/AppContext';
import UnlockForm from './UnlockForm';

/** The sheet of lockStore.requestUnlock(). */
export default function PinPrompt() {
  const { t } = useTranslation();
  const { lockStore } = useStores();
  const { isPromptOpen, requestCount } = useStore(lockStore);
  const parentLock = useSetting('parentLock');

  // The key remounts the sheet for each request, which puts it above every other overlay.
  return (
    <Sheet
      key={requestCount}
      isOpen={isPromptOpen && parentLock !== null}
      opensAboveCover
      title={t('parentLock.promptTitle')}
      subtitle={t('parentLock.promptSubtitle')}
      onClose={lockStore.cancelPrompt}
    >
      <UnlockForm parentLock={parentLock} />
    </Sheet>
  );
}
