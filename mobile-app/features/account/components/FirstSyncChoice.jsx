import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ConfirmSheet,
  Screen,
  SectionTitle,
  Skeleton,
  showToast,
} from '../../../components';
import { useStores } from '../../../services/AppContext';
import { useAccountCommand } from '../hooks/useAccountCommand';
import { useChoicePreview } from '../hooks/useChoicePreview';
import { useSyncState } from '../hooks/useSyncState';
import { getAccountErrorMessage } from '../services/accountErrors';
import AccountActions from './AccountActions';
import FamilyComparison from './FamilyComparison';
import FamilySummary from './FamilySummary';
import PairList from './PairList';
import StrategyPicker from './StrategyPicker';
import SyncProgress from './SyncProgress';

/** Asks what to do with the device's records when it first signs in to an account. */
export default function FirstSyncChoice({ header }) {
  const { t } = useTranslation();
  const { syncEngine } = useStores();
  const { isFromOtherAccount } = useSyncState();
  const { preview, error, reloadPreview } = useChoicePreview();
  const [strategy, setStrategy] = useState('merge');
  const [unpairedIds, setUnpairedIds] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);

  const [handleMerge, isMerging] = useAccountCommand(() => {
    const localIds = preview.pairs.map(({ localRecord }) => localRecord.id);
    return syncEngine.mergeLocalData(localIds.filter((id) => !unpairedIds.includes(id)));
  });

  const [handleReplace, isReplacing] = useAccountCommand(async () => {
    setIsConfirming(false);
    await syncEngine.replaceLocalData();
    showToast({ message: t('account.choice.replaced') });
  });

  const footer = preview && (
    <Button
      size="large"
      label={t('account.choice.continue')}
      isBusy={isMerging || isReplacing}
      onPress={strategy === 'merge' ? handleMerge : () => setIsConfirming(true)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <SectionTitle title={t('account.choice.title')} />
      {isFromOtherAccount && (
        <Banner tone="warning" icon={TriangleAlert} message={t('account.choice.otherAccount')} />
      )}
      <SyncProgress />
      {!preview && !error && <Skeleton count={3} height={96} />}
      {error && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          message={getAccountErrorMessage(error.code)}
          actionLabel={t('common.retry')}
          onAction={reloadPreview}
        />
      )}
      {preview && (
        <>
          <FamilyComparison local={preview.local} cloud={preview.cloud} />
          <StrategyPicker value={strategy} onChange={setStrategy} />
          {strategy === 'merge' && preview.pairs.length > 0 && (
            <PairList pairs={preview.pairs} unpairedIds={unpairedIds} onChange={setUnpairedIds} />
          )}
          <ConfirmSheet
            isOpen={isConfirming}
            isDestructive
            title={t('account.choice.confirmTitle')}
            message={t('account.choice.confirmMessage')}
            onConfirm={handleReplace}
            onClose={() => setIsConfirming(false)}
          >
            <FamilySummary title={t('account.choice.toBeReplaced')} family={preview.local} />
          </ConfirmSheet>
        </>
      )}
      <AccountActions />
    </Screen>
  );
}
