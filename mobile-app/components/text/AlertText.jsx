import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from '../feedback/announce';
import AppText from './AppText';

/** Text that screen readers speak when it appears or changes. Other props go to AppText. */
export default function AlertText({ message, ...textProps }) {
  useEffect(() => {
    // Browsers speak the alert role by themselves.
    if (Platform.OS !== 'web') announce(message);
  }, [message]);

  return (
    <AppText role="alert" variant="detail" tone="danger" {...textProps}>
      {message}
    </AppText>
  );
}
