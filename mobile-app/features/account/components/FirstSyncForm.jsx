import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmSheet, showToast } from '../../../components';
import { SPACING } from '../../../constants';
import { useLayout } from '../../../hooks';
import { useStores } from '../../../services/AppContext';
import { useAccountCommand } from '../hooks/useAccountCommand';
import FamilySummary from './FamilySummary';
import PairList from './PairList';
import StrategyPicker from './StrategyPicker';

/** @param {{ preview: import('../services/accountLinker').ChoicePreview }} props */
export default function FirstSyncForm({ preview: { local, cloud, pairs } }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { syncEngine } = useStores();
  const [strategy, setStrategy] = useState('merge');
  const [pairedIds, setPairedIds] = useState(pairs.map(({ localRecord }) => localRecord.id));
  const [isConfirming, setIsConfirming] = useState(false);

  const [handleMerge, isMerging] = useAccountCommand(() => syncEngine.mergeLocalData(pairedIds));

  const [handleReplace, isReplacing] = useAccountCommand(async () => {
    setIsConfirming(false);
    await syncEngine.replaceLocalData();
    showToast({ message: t('account.choice.replaced') });
  });

  const summaryStyle = !isCompact && styles.column;
  return (
    <>
      <View style={[styles.summaries, !isCompact && styles.row]}>
        <FamilySummary title={t('account.choice.local')} family={local} style={summaryStyle} />
        <FamilySummary title={t('account.choice.cloud')} family={cloud} style={summaryStyle} />
      </View>
      <StrategyPicker value={strategy} onChange={setStrategy} />
      {strategy === 'merge' && pairs.length > 0 && (
        <PairList pairs={pairs} pairedIds={pairedIds} onChange={setPairedIds} />
      )}
      <Button
        size="large"
        label={t('account.choice.continue')}
        isBusy={isMerging || isReplacing}
        onPress={strategy === 'merge' ? handleMerge : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('account.choice.confirmTitle')}
        message={t('account.choice.confirmMessage')}
        onConfirm={handleReplace}
        onClose={() => setIsConfirming(false)}
      >
        <FamilySummary title={t('account.choice.toBeReplaced')} family={local} />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  summaries: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
