import { QUADRANTS } from '@plumjar/core';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '../../../components';
import RadioRow from './RadioRow';

const ICONS = { Q1: Flame, Q2: Target, Q3: Timer, Q4: Coffee };

/** A form field whose value is one of QUADRANTS. */
export default function QuadrantField({ label, value, onChange, error }) {
  const { t } = useTranslation();

  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label ?? t('tags.priority')}>
        {QUADRANTS.map((quadrant) => (
          <RadioRow
            key={quadrant}
            icon={ICONS[quadrant]}
            title={t(`tags.quadrants.${quadrant}`)}
            subtitle={t(`tags.quadrantMeanings.${quadrant}`)}
            accessibilityHint={t(`tags.quadrantMeanings.${quadrant}`)}
            isSelected={quadrant === value}
            onPress={() => onChange(quadrant)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
