import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components';

/** A card that opens a special plan. Other props go to Card. */
export default function SpecialPlanLink({ view: { specialPlan, items, doneCount }, ...cardProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = t('specialPlans.progress', { doneCount, count: items.length });

  const handlePress = () =>
    navigation.navigate('SpecialPlanDetail', { specialPlanId: specialPlan.id });

  return (
    <Card
      aria-label={t('specialPlans.open', { title: specialPlan.title, progress })}
      onPress={handlePress}
      {...cardProps}
    />
  );
}
