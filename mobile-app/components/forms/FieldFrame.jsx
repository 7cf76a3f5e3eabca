import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants';
import AlertText from '../text/AlertText';
import AppText from '../text/AppText';

/**
 * Puts a label above a form control, and its error or hint below it.
 *
 * @param {object} props
 * @param {string} [props.label]
 * @param {string} [props.hint] Hidden while there is an error.
 * @param {string} [props.error] Translated text.
 * @param {React.ReactNode} [props.sideControl] A 48-point control before `children`.
 */
export default function FieldFrame({ label, hint, error, sideControl, style, children }) {
  const textStyle = sideControl && styles.indented;

  return (
    <View style={[styles.frame, style]}>
      {label ? (
        // The control has the same text as its accessible name.
        <AppText aria-hidden variant="label" tone="muted" style={textStyle}>
          {label}
        </AppText>
      ) : null}
      {sideControl ? (
        <View style={styles.row}>
          {sideControl}
          <View style={styles.fill}>{children}</View>
        </View>
      ) : (
        children
      )}
      {error ? <AlertText message={error} style={textStyle} /> : null}
      {hint && !error ? (
        <AppText variant="detail" tone="muted" style={textStyle}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  indented: { marginLeft: SIZES.field + SPACING.sm },
});
