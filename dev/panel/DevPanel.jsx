import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { DEV_COMMANDS } from './devCommands';
import FakeBackendControls from './FakeBackendControls';
import PanelButton from './PanelButton';

/** Takes its own row in the layout, so it covers no control. */
export default function DevPanel({ fakeBackend, isBusy, onCommand }) {
  return (
    <View role="toolbar" aria-label="Dev panel" style={styles.panel}>
      <Text style={styles.title}>DEV</Text>
      {DEV_COMMANDS.map(({ label, runCommand }) => (
        <PanelButton
          key={label}
          label={label}
          isDisabled={isBusy}
          onPress={() => onCommand(runCommand)}
        />
      ))}
      {fakeBackend && <FakeBackendControls fakeBackend={fakeBackend} />}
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
  title: { padding: 8, color: '#FCD34D', fontSize: 12, fontWeight: '700' },
});
