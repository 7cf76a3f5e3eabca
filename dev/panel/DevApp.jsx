import App from '@plumjar/mobile-app/app/App';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DevPanel from './DevPanel';

/** The app with the dev panel below it. A command runs with the app unmounted, then restarts it. */
export default function DevApp({ services }) {
  const [isBusy, setIsBusy] = useState(false);

  async function handleCommand(runCommand) {
    setIsBusy(true);
    try {
      await runCommand(services);
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{!isBusy && <App services={services} />}</View>
      <DevPanel fakeBackend={services.fakeBackend} isBusy={isBusy} onCommand={handleCommand} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
