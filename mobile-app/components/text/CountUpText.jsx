import { formatPoints } from '../../i18n';
import AppText from './AppText';
import { useCountUp } from './useCountUp';

/**
 * An integer that counts to its new value. Other props go to AppText.
 *
 * @param {object} props
 * @param {number} props.value
 * @param {(value: number) => string} [props.formatValue]
 */
export default function CountUpText({ value, formatValue = formatPoints, ...textProps }) {
  const displayedValue = useCountUp(value);

  return <AppText {...textProps}>{formatValue(displayedValue)}</AppText>;
}
