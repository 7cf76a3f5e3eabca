import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { announce } from '../feedback/announce';
import AppText from '../text/AppText';

/**
 * Puts a label above a form control, and its error or hint below it.
 *
 * @param {object} props
 * @param {string} [props.label]
 * @param {string} [props.hint] Hidden while there is an error.
 * @param {string} [props.error] Translated text.
 */
export default function FieldFrame({ label, hint, error, style, children }) {
  useEffect(() => {
    // Browsers speak the alert role by themselves.
    if (error && Platform.OS !== 'web') announce(error);
  }, [error]);

  return (
    <View style={[styles.frame, style]}>
      {label ? (
        // The control has the same text as its accessible name.
        <AppText aria-hidden variant="label" tone="muted">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" variant="detail" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
