import { findTag } from '@plumjar/core';
import { StyleSheet, View } from 'react-native';
import { AppText, ColorDot } from '../../../components';
import { SPACING } from '../../../constants';
import { useFamilyQuery } from '../../../hooks';

/** A tag's colour and name. It renders nothing for a deleted tag. */
export default function TagLabel({ tagId, variant = 'caption' }) {
  const tag = useFamilyQuery(findTag, tagId);
  if (!tag) return null;

  return (
    <View style={styles.label}>
      <ColorDot color={tag.color} />
      <AppText variant={variant} tone="muted" numberOfLines={1} style={styles.name}>
        {tag.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
