import { LEDGER_FILTERS } from '@plumjar/core';
import { useIsFocused } from '@react-navigation/native';
import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionHeading, ChipGroup, Screen } from '../../../components';
import { useActiveMember } from '../../../hooks';
import { MemberBar } from '../../members';
import LedgerList from '../components/LedgerList';

export default function LedgerScreen({ navigation }) {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState('all');
  const memberId = useActiveMember().id;
  // A hidden FlashList has no height, so it would render every row.
  const isFocused = useIsFocused();

  const handleAdjust = () => navigation.navigate('AdjustPoints');

  const filterOptions = Object.keys(LEDGER_FILTERS).map((value) => ({
    value,
    label: t(`ledger.filters.${value}`),
  }));

  const header = (
    <>
      <MemberBar />
      <ActionHeading
        title={t('routes.Ledger')}
        actionIcon={Diff}
        actionLabel={t('ledger.adjust')}
        onAction={handleAdjust}
      />
      <ChipGroup
        isScrollable
        isLabelHidden
        label={t('ledger.filter')}
        options={filterOptions}
        value={filterName}
        onChange={setFilterName}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      {isFocused && (
        <LedgerList key={`${memberId} ${filterName}`} memberId={memberId} filterName={filterName} />
      )}
    </Screen>
  );
}
