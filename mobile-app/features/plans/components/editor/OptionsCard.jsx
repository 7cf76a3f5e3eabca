import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Field, SwitchRow } from '../../../../components';
import { QuadrantFoldRow, TagFoldRow } from '../../../tags';
import FrequencyFoldRow from './FrequencyFoldRow';
import NotesFoldRow from './NotesFoldRow';
import TimeFoldRow from './TimeFoldRow';
import TurnsFoldRow from './TurnsFoldRow';

/** The optional fields. A row that does not apply to the chosen repeat is omitted. */
export default function OptionsCard() {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const [kind, memberIds] = useWatch({ control, name: ['repeat.kind', 'memberIds'] });
  const isRepeating = kind !== 'none';

  return (
    <Card isList>
      {isRepeating && kind !== 'monthDays' && <FrequencyFoldRow />}
      {isRepeating && memberIds.length > 1 && <TurnsFoldRow />}
      <TimeFoldRow />
      <TagFoldRow control={control} />
      <QuadrantFoldRow control={control} />
      <NotesFoldRow />
      <Field
        control={control}
        name="needsApproval"
        component={SwitchRow}
        icon={BadgeCheck}
        title={t('plans.fields.needsApproval')}
        subtitle={t('plans.fields.needsApprovalHint')}
      />
    </Card>
  );
}
