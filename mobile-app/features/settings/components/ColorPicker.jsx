import { colord } from 'colord';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, TextField, ThemeProvider } from '../../../components';
import { useSetting } from '../../../hooks';
import { PlusHero } from '../../plus';
import { parseColorCode } from '../services/colorCode';
import GradientSlider from './GradientSlider';

const CHANNELS = [
  { key: 'h', name: 'hue', stops: [0, 60, 120, 180, 240, 300, 360] },
  { key: 's', name: 'saturation', stops: [0, 100] },
  { key: 'l', name: 'lightness', stops: [0, 50, 100] },
];

const toColorCode = (hsl) => colord(hsl).toHex().toUpperCase();

/** A form field with a preview and sliders. `value` is the code as typed, and must start valid. */
export default function ColorPicker({ value, onChange, ...textFieldProps }) {
  const { t } = useTranslation();
  const appearance = useSetting('appearance');
  const fontScale = useSetting('fontScale');
  // Kept beside the code, because a grey or half-typed code has no hue.
  const [hsl, setHsl] = useState(() => colord(value).toHsl());
  const color = toColorCode(hsl);

  function handleSliderChange(nextHsl) {
    setHsl(nextHsl);
    onChange(toColorCode(nextHsl));
  }

  function handleCodeChange(text) {
    const code = parseColorCode(text);
    if (code) setHsl(colord(code).toHsl());
    onChange(text);
  }

  return (
    <>
      <ThemeProvider primaryColor={color} appearance={appearance} fontScale={fontScale}>
        <PlusHero
          title={t('settings.customColor.previewTitle')}
          message={t('settings.customColor.previewMessage')}
        />
      </ThemeProvider>
      <Card>
        {CHANNELS.map(({ key, name, stops }) => (
          <GradientSlider
            key={key}
            label={t(`settings.customColor.${name}`)}
            value={hsl[key]}
            max={stops.at(-1)}
            trackColors={stops.map((stop) => toColorCode({ ...hsl, [key]: stop }))}
            thumbColor={color}
            onChange={(channelValue) => handleSliderChange({ ...hsl, [key]: channelValue })}
          />
        ))}
        <TextField
          label={t('settings.customColor.code')}
          value={value}
          onChange={handleCodeChange}
          autoCapitalize="characters"
          autoCorrect={false}
          {...textFieldProps}
        />
      </Card>
    </>
  );
}
