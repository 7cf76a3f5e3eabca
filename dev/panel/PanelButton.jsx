import { Pressable, StyleSheet, Text } from 'react-native';

/** With `isOn`, it is a switch. */
export default function PanelButton({ label, isOn, isDisabled, onPress }) {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Text style={[styles.label, isOn && styles.on]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 7, paddingVertical: 8, color: '#F1F5F9', fontSize: 12 },
  on: { color: '#1E293B', backgroundColor: '#FCD34D' },
});
