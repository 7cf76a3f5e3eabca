import Check from 'lucide-react-native/icons/check';
import { ListRow } from '../../../components';
import { SIZES } from '../../../constants';
import { useTheme } from '../../../hooks';

/** One option of a radio group. Other props go to ListRow. */
export default function RadioRow({ title, isSelected, ...rowProps }) {
  const { colors } = useTheme();

  return (
    <ListRow
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      title={title}
      tone={isSelected ? 'primary' : undefined}
      haptic="selection"
      accessory={isSelected ? <Check size={SIZES.icon} color={colors.primary} /> : null}
      {...rowProps}
    />
  );
}
