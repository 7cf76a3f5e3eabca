import { LEDGER_FILTERS, getLedgerPage } from '@plumjar/core';
import { FlashList } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Skeleton } from '../../../components';
import { SPACING } from '../../../constants';
import { useLayout, usePagedQuery } from '../../../hooks';
import LedgerListItem, { getEntryDate } from './LedgerListItem';

const PAGE_SIZE = 40;
// By default, FlashList would keep a new first entry scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

const getRowKey = ({ entry }) => entry.id;

const isSameDay = (row, otherRow) =>
  otherRow !== undefined && getEntryDate(row.entry) === getEntryDate(otherRow.entry);

/** @param {{ memberId: string, filterName: string }} props `filterName` is a key of LEDGER_FILTERS. */
export default function LedgerList({ memberId, filterName }) {
  const { t } = useTranslation();
  const { insets } = useLayout();
  const filter = { memberId, types: LEDGER_FILTERS[filterName] };
  const { page, loadMore } = usePagedQuery(getLedgerPage, filter, PAGE_SIZE);

  if (!page) return <Skeleton count={6} height={60} style={styles.skeleton} />;

  const { rows } = page;
  if (rows.length === 0) {
    const isFiltered = filterName !== 'all';
    return (
      <EmptyState
        icon={ScrollText}
        title={isFiltered ? t('ledger.noMatchTitle') : t('ledger.emptyTitle')}
        message={isFiltered ? t('ledger.noMatchMessage') : t('ledger.emptyMessage')}
      />
    );
  }

  const renderRow = ({ item: row, index }) => (
    <LedgerListItem
      entry={row.entry}
      balance={row.balance}
      isFirstOfDay={!isSameDay(row, rows[index - 1])}
      isLastOfDay={!isSameDay(row, rows[index + 1])}
    />
  );

  return (
    <FlashList
      // The rows hold no control, so a keyboard scrolls the list by focusing it.
      tabIndex={0}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.lg },
});
