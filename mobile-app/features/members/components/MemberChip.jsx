import { getBalance } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Points, Touchable, getCurrentItemProps } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useFamilyQuery, useTheme } from '../../../hooks';
import MemberAvatar from './MemberAvatar';

export default function MemberChip({ member, isActive, isDense, onPress, onLayout }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const balance = useFamilyQuery(getBalance, member.id);
  const tone = isActive ? 'onPrimary' : 'default';

  return (
    <Touchable
      aria-label={t('members.chip', { name: member.name, count: balance })}
      {...getCurrentItemProps(isActive)}
      haptic="selection"
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.chip,
        isDense && styles.denseChip,
        { backgroundColor: isActive ? colors.primary : colors.card, borderColor: colors.border },
      ]}
    >
      <MemberAvatar member={member} size={isDense ? 28 : 36} />
      <View aria-hidden>
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.name}>
          {member.name}
        </AppText>
        <Points value={balance} isAnimated variant={isDense ? 'caption' : 'detail'} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  denseChip: { flexGrow: 1, gap: SPACING.xs, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  name: { maxWidth: 104, fontWeight: '700' },
});
