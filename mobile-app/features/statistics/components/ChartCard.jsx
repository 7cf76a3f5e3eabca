import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton } from '../../../components';
import { SPACING } from '../../../constants';
import ChartSelector from './ChartSelector';
import ValueList from './ValueList';

/**
 * A chart with its title, its selected value and a button that shows all values as text instead.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {{ label: string, value: string }[]} props.items
 * @param {(point: { x: number, y: number, width: number }) => number} props.getIndexAt
 * @param {(state: { width: number, selectedIndex: number | null }) => React.ReactNode} props.renderChart
 */
export default function ChartCard({ title, items, getIndexAt, renderChart, style }) {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState(null);
  const [showsList, setShowsList] = useState(false);
  const selectedItem = items[requestedIndex];
  const selectedIndex = selectedItem ? requestedIndex : null;
  const valueText = selectedItem
    ? t('statistics.labelledValue', selectedItem)
    : t('statistics.selectionHint');

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {!showsList && (
            <AppText variant="detail" tone={selectedItem ? 'primary' : 'muted'}>
              {valueText}
            </AppText>
          )}
        </View>
        <IconButton
          icon={showsList ? ChartColumn : List}
          label={t(showsList ? 'statistics.showChart' : 'statistics.showList', { title })}
          variant="plain"
          tone="muted"
          onPress={() => setShowsList(!showsList)}
          style={styles.toggle}
        />
      </View>
      {showsList ? (
        <ValueList label={title} items={items} />
      ) : (
        <ChartSelector
          label={title}
          valueText={valueText}
          itemCount={items.length}
          selectedIndex={selectedIndex}
          getIndexAt={getIndexAt}
          renderChart={renderChart}
          onSelect={setRequestedIndex}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  header: { flexDirection: 'row' },
  titles: { flex: 1 },
  toggle: { marginTop: -10, marginRight: -10 },
});
