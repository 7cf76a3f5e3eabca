import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import ListRow from './ListRow';

/**
 * A row that expands to show optional fields. Other props go to ListRow.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {string} [props.summary] The current value of the fields inside.
 * @param {boolean} [props.isInitiallyOpen]
 * @param {boolean} [props.hasError] Forces the row open. It stays open after the error is fixed.
 */
export default function FoldRow({
  title,
  icon,
  summary,
  isInitiallyOpen = false,
  hasError = false,
  children,
  ...rowProps
}) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  return (
    <View>
      <ListRow
        aria-expanded={isOpen}
        title={title}
        icon={icon}
        summary={summary}
        accessory={<Chevron size={SIZES.icon} color={colors.text} />}
        onPress={() => setIsOpen(!isOpen)}
        {...rowProps}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
