import { Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '../../../components';
import { useLayout, useTheme } from '../../../hooks';

const BASE_FONT_SIZE = 11;
const MAX_TEXT_SCALE = 1.4;
const BASELINE_OFFSET_RATIO = 0.35;

export const getAxisFontSize = (textScale) =>
  BASE_FONT_SIZE * Math.min(Math.max(textScale, 1), MAX_TEXT_SCALE);

export default function AxisLabel({ text, x, centerY, textAnchor = 'middle' }) {
  const { colors } = useTheme();
  const fontSize = getAxisFontSize(useLayout().textScale);

  return (
    <SvgText
      x={x}
      y={centerY + fontSize * BASELINE_OFFSET_RATIO}
      textAnchor={textAnchor}
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      fill={colors.textMuted}
    >
      {text}
    </SvgText>
  );
}
