import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import EmojiTile from '../display/EmojiTile';
import CheckCircle from './CheckCircle';

const BADGE_SIZE = 24;
const TONE_BY_STATUS = {
  pending: 'muted',
  done: 'success',
  notDone: 'danger',
  waiting: 'warning',
  excused: 'muted',
};

/**
 * A checkbox drawn as a large emoji, with its status in the corner. Other props go to CheckCircle.
 *
 * @param {object} props
 * @param {string} props.emoji
 * @param {number} props.size
 */
export default function CheckTile({ emoji, size, status, ...checkboxProps }) {
  const { colors } = useTheme();

  const renderContent = (circle) => (
    <>
      <EmojiTile
        emoji={emoji}
        size={size}
        tone={TONE_BY_STATUS[status]}
        style={[
          status === 'done' && [styles.outlined, { borderColor: colors.progress }],
          status === 'excused' && styles.dimmed,
        ]}
      />
      {status !== 'pending' && <View style={styles.badge}>{circle}</View>}
    </>
  );

  return (
    <CheckCircle
      status={status}
      size={BADGE_SIZE}
      renderContent={renderContent}
      {...checkboxProps}
    />
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 2 },
  dimmed: { opacity: 0.5 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
