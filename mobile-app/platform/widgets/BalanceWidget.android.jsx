import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { RADII, SPACING } from '../../constants';
import WidgetLine from './WidgetLine.android';

export default function BalanceWidget({ content, palette }) {
  const { title, amount, unit, message } = content.balance;
  const [from, to] = palette.heroGradient;
  const color = palette.onHero;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'plumjar://gifts' }}
      accessibilityLabel={[title, amount, unit, message].filter(Boolean).join(', ')}
      style={{ ...styles.widget, backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' } }}
    >
      <WidgetLine text={title} color={color} style={styles.title} />
      {amount !== '' && (
        <FlexWidget>
          <WidgetLine text={amount} color={color} style={styles.amount} />
          <WidgetLine text={unit} color={color} style={styles.unit} />
        </FlexWidget>
      )}
      <TextWidget text={message} style={{ ...styles.message, color }} />
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  title: { fontSize: 16, fontWeight: 'bold' },
  amount: { fontSize: 34, fontWeight: 'bold' },
  unit: { fontSize: 13, fontWeight: '600' },
  message: { fontSize: 12 },
};
