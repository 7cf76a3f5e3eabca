import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { DEV_COMMANDS } from './devCommands';

/** Takes its own row in the layout, so it covers no control. */
export default function DevPanel({ isBusy, onCommand }) {
  return (
    <View role="toolbar" aria-label="Dev panel" style={styles.panel}>
      <Text style={[styles.text, styles.title]}>DEV</Text>
      {DEV_COMMANDS.map(({ label, runCommand }) => (
        <Pressable
          key={label}
          role="button"
          disabled={isBusy}
          onPress={() => onCommand(runCommand)}
        >
          <Text style={styles.text}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: '#1E293B',
  },
  text: { padding: 8, color: '#F1F5F9', fontSize: 12 },
  title: { color: '#FCD34D', fontWeight: '700' },
});
