import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import IconDisc from '../display/IconDisc';
import AppText from '../text/AppText';

/** The centred icon, title and message at the top of ConfirmSheet and OptionSheet. */
export default function PromptSummary({ icon, emoji, tone, title, message }) {
  return (
    <View style={styles.summary}>
      {icon || emoji ? (
        <IconDisc icon={icon} emoji={emoji} tone={tone} style={styles.disc} />
      ) : null}
      <AppText role="heading" aria-level={2} variant="title" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  disc: { alignSelf: 'center', marginBottom: SPACING.xs },
});
