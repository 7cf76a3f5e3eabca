import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { createTheme } from '../../constants';
import { ThemeContext } from '../../hooks/useTheme';

/**
 * Supplies the theme that useTheme() returns.
 *
 * @param {object} props
 * @param {string} [props.primaryColor] Any hex colour.
 * @param {'system'|'light'|'dark'} [props.appearance]
 * @param {number} [props.fontScale]
 */
export default function ThemeProvider({
  primaryColor,
  appearance = 'system',
  fontScale = 1,
  children,
}) {
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme({ primaryColor, isDark, fontScale }),
    [primaryColor, isDark, fontScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
