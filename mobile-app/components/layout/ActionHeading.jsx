import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import AppText from '../text/AppText';

/** A screen's title beside its main action. A compact window shows only `actionIcon`. */
export default function ActionHeading({ title, actionIcon, actionLabel, onAction }) {
  const { isCompact } = useLayout();
  const buttonProps = { icon: actionIcon, label: actionLabel, onPress: onAction };

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {isCompact ? (
        <IconButton variant="tinted" tone="primary" {...buttonProps} />
      ) : (
        <Button variant="secondary" {...buttonProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
