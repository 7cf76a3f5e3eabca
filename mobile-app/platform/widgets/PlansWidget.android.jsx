import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { RADII, SPACING } from '../../constants';
import WidgetLine from './WidgetLine.android';

const HEADER_HEIGHT = 26;
const ROW_HEIGHT = 25;
const STATUS_SYMBOLS = { pending: '○', waiting: '⏳', done: '✓', notDone: '✕' };

function PlanLine({ row: { status, title, time, points }, palette }) {
  const statusColor = palette.statuses[status];
  const titleColor = status === 'pending' ? palette.text : palette.textMuted;

  return (
    <FlexWidget style={{ ...styles.line, height: ROW_HEIGHT }}>
      <WidgetLine text={STATUS_SYMBOLS[status]} color={statusColor} style={styles.symbol} />
      <FlexWidget style={styles.fill}>
        <WidgetLine text={title} color={titleColor} style={styles.title} />
      </FlexWidget>
      <WidgetLine text={time} color={palette.textMuted} style={styles.detail} />
      <WidgetLine text={points} color={statusColor} style={styles.points} />
    </FlexWidget>
  );
}

/** Shows as many rows as fit into `height`, which is in dp. */
export default function PlansWidget({ content, palette, height }) {
  const { title, summary, balance, message, rows } = content.plans;
  const rowCount = Math.floor((height - 2 * SPACING.lg - HEADER_HEIGHT) / ROW_HEIGHT);
  const visibleRows = rows.slice(0, Math.max(1, rowCount));
  const pendingTitles = rows.filter(({ status }) => status === 'pending').map((row) => row.title);

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'plumjar://week' }}
      accessibilityLabel={[title, summary, message, ...pendingTitles].filter(Boolean).join(', ')}
      style={{ ...styles.widget, backgroundColor: palette.background }}
    >
      <FlexWidget style={{ ...styles.line, height: HEADER_HEIGHT }}>
        <FlexWidget style={styles.fill}>
          <WidgetLine text={title} color={palette.text} style={styles.heading} />
        </FlexWidget>
        <WidgetLine text={summary} color={palette.textMuted} style={styles.detail} />
        <WidgetLine text={balance} color={palette.primary} style={styles.heading} />
      </FlexWidget>
      {visibleRows.map((row, index) => (
        <PlanLine key={index} row={row} palette={palette} />
      ))}
      {message !== '' && (
        <FlexWidget style={styles.messageArea}>
          <TextWidget text={message} style={{ ...styles.message, color: palette.textMuted }} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

// The library takes plain style objects, and no arrays of them.
const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  line: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  heading: { fontSize: 16, fontWeight: 'bold' },
  symbol: { width: 24, fontSize: 16 },
  title: { fontSize: 14 },
  detail: { fontSize: 12, marginHorizontal: SPACING.sm },
  points: { fontSize: 12, fontWeight: 'bold' },
  messageArea: { flex: 1, width: 'match_parent', alignItems: 'center', justifyContent: 'center' },
  message: { fontSize: 16, textAlign: 'center' },
};
