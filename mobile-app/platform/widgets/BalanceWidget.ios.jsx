import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/** Has the same parameters and the same restricted scope as PlansWidget. */
function BalanceWidget(content, environment) {
  'widget';
  if (!content.balance) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const { title, amount, unit, message } = content.balance;
  const palette = content.palettes[environment.colorScheme];
  const gradient = {
    type: 'linearGradient',
    colors: palette.heroGradient,
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  const rootModifiers = [
    foregroundStyle(palette.onHero),
    containerBackground(gradient, 'widget'),
    widgetURL('plumjar://gifts'),
  ];
  // iOS 16 has neither content margins nor a container background.
  if (!environment.widgetContentMargins) {
    rootModifiers.push(padding({ all: 16 }), background(palette.heroGradient[0]));
  }
  const amountModifiers = [
    font({ size: 40, weight: 'bold' }),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];

  return (
    <HStack modifiers={rootModifiers}>
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={[font({ size: 16, weight: 'bold' }), lineLimit(1)]}>{title}</Text>
        <Spacer minLength={0} />
        {amount !== '' && <Text modifiers={amountModifiers}>{amount}</Text>}
        {unit !== '' && <Text modifiers={[font({ size: 13, weight: 'semibold' })]}>{unit}</Text>}
        <Spacer minLength={0} />
        <Text modifiers={[font({ size: 12 })]}>{message}</Text>
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
}

export default BalanceWidget;
