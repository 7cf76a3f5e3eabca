import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { RADII, SIZES, SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import IconButton from '../controls/IconButton';
import { announce } from '../feedback/announce';
import { playHaptic } from '../feedback/haptics';

const getItemId = (item) => item.id;

/**
 * A list that is reordered by dragging a handle, or with each row's up and down buttons.
 *
 * @param {object} props
 * @param {Array} props.items
 * @param {(item: *, index: number) => React.ReactNode} props.renderItem
 * @param {(item: *, index: number) => string} props.getLabel Names the item for screen readers.
 * @param {(item: *) => string} [props.getKey] Defaults to `item.id`.
 * @param {(items: Array, move: { fromIndex: number, toIndex: number }) => void} props.onReorder
 * @param {object} [props.scrollRef] A useAnimatedRef() that is also Screen's `scrollRef`. It makes
 *   the screen scroll during a drag.
 */
export default function ReorderList({
  items,
  renderItem,
  getLabel,
  getKey = getItemId,
  onReorder,
  scrollRef,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();

  function moveItem(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const reorderedItems = [...items];
    const [item] = reorderedItems.splice(fromIndex, 1);
    reorderedItems.splice(toIndex, 0, item);
    onReorder(reorderedItems, { fromIndex, toIndex });
    const name = getLabel(item, fromIndex);
    announce(t('components.moved', { name, position: toIndex + 1, total: items.length }));
  }

  function renderRow({ item, index }) {
    const name = getLabel(item, index);
    return (
      <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <Sortable.Handle>
          <View aria-hidden testID="reorder-handle" style={styles.handle}>
            <GripVertical size={SIZES.icon} color={colors.outline} />
          </View>
        </Sortable.Handle>
        <View style={[styles.content, isCompact && styles.compactContent]}>
          {renderItem(item, index)}
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={ArrowUp}
            label={t('components.moveUp', { name })}
            variant="plain"
            tone="muted"
            isDisabled={index === 0}
            onPress={() => moveItem(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('components.moveDown', { name })}
            variant="plain"
            tone="muted"
            isDisabled={index === items.length - 1}
            onPress={() => moveItem(index, index + 1)}
          />
        </View>
      </View>
    );
  }

  return (
    <Sortable.Grid
      customHandle
      columns={1}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      rowGap={SPACING.sm}
      activeItemScale={1.02}
      dragActivationDelay={0}
      // The default cancels a drag that moves 5 points within its first frame.
      dragActivationFailOffset={SIZES.touchTarget}
      enableActiveItemSnap={false}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragStart={() => playHaptic('light')}
      onDragEnd={({ fromIndex, toIndex }) => moveItem(fromIndex, toIndex)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  // Wraps the move buttons to a second line.
  compactContent: { minWidth: '75%' },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
