import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The 'widget' directive compiles this function to a string for the widget extension, where only
 * its parameters and the exports of @expo/ui are in scope.
 *
 * @param {import('../../services/widgets.js').WidgetContent | {}} content Empty for the system's
 *   loading placeholder.
 */
function PlansWidget(content, environment) {
  'widget';
  if (!content.plans) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const { title, summary, balance, message, rows } = content.plans;
  const palette = content.palettes[environment.colorScheme];
  const rowCount = environment.widgetFamily === 'systemLarge' ? 11 : 4;
  const statusSymbols = {
    pending: 'circle',
    waiting: 'hourglass.circle',
    done: 'checkmark.circle.fill',
    notDone: 'xmark.circle',
  };

  function getTextModifiers(size, weight, color) {
    return [font({ size, weight }), foregroundStyle(color), lineLimit(1)];
  }

  const titleModifiers = getTextModifiers(16, 'bold', palette.text);
  const balanceModifiers = getTextModifiers(16, 'bold', palette.primary);
  const detailModifiers = getTextModifiers(12, 'regular', palette.textMuted);
  const messageModifiers = [foregroundStyle(palette.textMuted), multilineTextAlignment('center')];
  const rootModifiers = [
    containerBackground(palette.background, 'widget'),
    widgetURL('plumjar://week'),
  ];
  // iOS 16 has neither content margins nor a container background.
  if (!environment.widgetContentMargins) {
    rootModifiers.push(padding({ all: 16 }), background(palette.background));
  }

  function renderRow(row, index) {
    const statusColor = palette.statuses[row.status];
    const titleColor = row.status === 'pending' ? palette.text : palette.textMuted;
    return (
      <HStack key={index} spacing={8}>
        <Image systemName={statusSymbols[row.status]} size={16} color={statusColor} />
        <Text modifiers={getTextModifiers(14, 'regular', titleColor)}>{row.title}</Text>
        <Spacer />
        <Text modifiers={detailModifiers}>{row.time}</Text>
        <HStack modifiers={[frame({ minWidth: 22, alignment: 'trailing' })]}>
          <Text modifiers={getTextModifiers(12, 'bold', statusColor)}>{row.points}</Text>
        </HStack>
      </HStack>
    );
  }

  return (
    <VStack spacing={5} modifiers={rootModifiers}>
      <HStack spacing={8}>
        <Text modifiers={titleModifiers}>{title}</Text>
        <Spacer />
        <Text modifiers={detailModifiers}>{summary}</Text>
        <Text modifiers={balanceModifiers}>{balance}</Text>
      </HStack>
      {rows.slice(0, rowCount).map(renderRow)}
      {message !== '' && <Spacer />}
      {message !== '' && <Text modifiers={messageModifiers}>{message}</Text>}
      <Spacer minLength={0} />
    </VStack>
  );
}

export default PlansWidget;
