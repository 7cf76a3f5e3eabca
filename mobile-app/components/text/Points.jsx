import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatPoints } from '../../i18n';
import AppText from './AppText';
import CountUpText from './CountUpText';

const formatWithStar = (points) => `★\u00A0${formatPoints(points)}`;

/**
 * A number of points, shown as "★ 42" and read as "42 points". Other props go to AppText.
 *
 * @param {object} props
 * @param {number} props.value
 * @param {boolean} [props.isAnimated] Counts to each new value.
 */
export default function Points({ value, isAnimated = false, ...otherProps }) {
  const { t } = useTranslation();
  const textProps = {
    variant: 'bodyStrong',
    tone: 'primary',
    // Browsers ignore aria-label on text without a role.
    role: Platform.select({ web: 'img' }),
    'aria-label': t('common.points', { count: value }),
    ...otherProps,
  };

  if (isAnimated) return <CountUpText value={value} formatValue={formatWithStar} {...textProps} />;
  return <AppText {...textProps}>{formatWithStar(value)}</AppText>;
}
