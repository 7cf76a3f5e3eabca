import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../../components';
import { SPACING } from '../../../constants';

export default function SettingsGroup({ title, trailing, children }) {
  return (
    <View style={styles.group}>
      <SectionTitle title={title} trailing={trailing} style={styles.title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
});
