import { StyleSheet } from 'react-native';
import { ListRow, getCurrentItemProps } from '../../components';
import { RADII, SPACING } from '../../constants';
import { useTheme } from '../../hooks';

export default function DrawerLink({ icon, label, isCurrent = false, onPress }) {
  const { colors } = useTheme();
  return (
    <ListRow
      icon={icon}
      title={label}
      tone={isCurrent ? 'primary' : undefined}
      accessory={null}
      onPress={onPress}
      {...getCurrentItemProps(isCurrent)}
      style={[styles.link, isCurrent && { backgroundColor: colors.primaryTint }]}
    />
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
});
