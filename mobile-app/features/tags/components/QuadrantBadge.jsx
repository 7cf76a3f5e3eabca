import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const TONES = { Q1: 'danger', Q2: 'primary', Q3: 'warning', Q4: 'muted' };

export default function QuadrantBadge({ quadrant }) {
  const { t } = useTranslation();
  return <Badge label={t(`tags.quadrants.${quadrant}`)} tone={TONES[quadrant]} />;
}
