import Flag from 'lucide-react-native/icons/flag';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FoldRow } from '../../../components';
import QuadrantField from './QuadrantField';

/** A folded QuadrantField for the form value `name`. */
export default function QuadrantFoldRow({ control, name = 'quadrant' }) {
  const { t } = useTranslation();
  const quadrant = useWatch({ control, name });

  return (
    <FoldRow icon={Flag} title={t('tags.priority')} summary={t(`tags.quadrants.${quadrant}`)}>
      <Field control={control} name={name} component={QuadrantField} />
    </FoldRow>
  );
}
