import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';
import { PlanList } from '../../plans';

/** Renders nothing when `planViews` is empty. */
export default function CollapsiblePlans({ label, planViews, isInitiallyExpanded = false }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  if (planViews.length === 0) return null;
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="detail" tone="muted">
          {label}
        </AppText>
        <Chevron size={16} color={colors.textMuted} />
      </Touchable>
      {isExpanded && <PlanList planViews={planViews} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
