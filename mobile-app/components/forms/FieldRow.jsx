import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';

const MIN_FIELD_WIDTH = 140;

/** Puts fields side by side in equal columns, and stacks them when they would be too narrow. */
export default function FieldRow({ children }) {
  const { textScale } = useLayout();

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { flexBasis: MIN_FIELD_WIDTH * textScale }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
