import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components';
import { SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';
import { toWidgetPalette } from '../services/widgetPalettes';
import PreviewText from './PreviewText';

const ROW_COUNT = 4;
const STATUS_ICONS = { pending: Circle, waiting: Hourglass, done: CircleCheck, notDone: CircleX };

function PreviewRow({ status, title, time, points }) {
  const color = toWidgetPalette(useTheme()).statuses[status];
  const Icon = STATUS_ICONS[status];

  return (
    <View style={styles.row}>
      <Icon size={18} color={color} />
      <PreviewText
        variant="small"
        tone={status === 'pending' ? 'default' : 'muted'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </PreviewText>
      <PreviewText variant="caption" tone="muted">
        {time}
      </PreviewText>
      <PreviewText variant="captionStrong" style={[styles.points, { color }]}>
        {points}
      </PreviewText>
    </View>
  );
}

/** The plans widget at its medium size. It takes WidgetContent's `plans`. */
export default function PlansPreview({ title, summary, balance, message, rows }) {
  return (
    <Card style={styles.widget}>
      <View style={styles.row}>
        <PreviewText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </PreviewText>
        <PreviewText variant="caption" tone="muted">
          {summary}
        </PreviewText>
        <PreviewText variant="bodyStrong" tone="primary">
          {balance}
        </PreviewText>
      </View>
      {rows.slice(0, ROW_COUNT).map((row, index) => (
        <PreviewRow key={index} {...row} />
      ))}
      {message !== '' && (
        <PreviewText tone="muted" isCentered style={styles.message}>
          {message}
        </PreviewText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  widget: { width: '100%', maxWidth: 338, minHeight: 158, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  points: { minWidth: 22, textAlign: 'right' },
  message: { marginVertical: 'auto' },
});
