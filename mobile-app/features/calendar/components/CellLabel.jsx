import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';

const PHONE_FONT_SIZE = 10;
const TABLET_FONT_SIZE = 12;
const LINE_HEIGHT_RATIO = 1.25;
const MAX_LUNAR_SCALE = 1.4;

/**
 * One small line of a calendar cell. Without `text` it keeps its height, so that rows align.
 * A holiday's name already fills the cell's width, so only a lunar label follows the text scale.
 *
 * @param {{ kind?: 'lunar' | 'holiday' | 'workday', text?: string, tone: string }} props
 */
export default function CellLabel({ kind, text, tone }) {
  const { colors } = useTheme();
  const { isTablet, textScale } = useLayout();
  const scale = kind === 'lunar' ? Math.min(Math.max(textScale, 1), MAX_LUNAR_SCALE) : 1;
  const fontSize = (isTablet ? TABLET_FONT_SIZE : PHONE_FONT_SIZE) * scale;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

  if (!text) return <View style={{ height: lineHeight }} />;

  return (
    <AppText
      tone={tone}
      numberOfLines={1}
      allowFontScaling={false}
      adjustsFontSizeToFit
      style={[
        { fontSize, lineHeight },
        kind === 'holiday' && styles.holiday,
        kind === 'workday' && [
          styles.workday,
          { color: colors.card, backgroundColor: colors.textMuted },
        ],
      ]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  holiday: { fontWeight: '600', letterSpacing: -0.5 },
  workday: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    fontWeight: '600',
  },
});
